import type { NewInstitution } from '@lectern/core/contract/institutions';
import { isTimeZone } from '@lectern/core/rules/time';
import { deviceTimeZone } from '@/platform/format';
import { brandSwatches } from '@/ui/theme';

/** A new institution keeps this device's time, until its admin says otherwise in Settings. */
export function blankInstitution(): NewInstitution {
  const zone = deviceTimeZone();
  return {
    name: '',
    primaryColor: brandSwatches[0].hex,
    timeZone: isTimeZone(zone) ? zone : undefined,
  };
}
