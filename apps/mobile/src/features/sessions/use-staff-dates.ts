import { formatsFor, type Formats } from '@/platform/format';
import { useMe } from '@/platform/sign-in';

/** Dates on the institution's clock, to match the fields beside them wherever the viewer is. */
export function useStaffDates(): Formats {
  const { timeZone } = useMe().institution;
  return formatsFor(timeZone, timeZone);
}
