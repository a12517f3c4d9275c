import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '@/ui/option';

const nameByCode = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));

export const countryOptions: Option[] = [...nameByCode]
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));
