import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '@/ui/option';

/** Hermes cannot list zones. The detail lets a search find one by its country or a large city. */
export const timeZoneOptions: Option[] = [
  { value: 'UTC', label: 'UTC' },
  ...rawTimeZones
    .map(({ name, countryName, mainCities }) => ({
      value: name,
      label: name.replaceAll('_', ' '),
      detail: [countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
    }))
    .sort((a, b) => a.label.localeCompare(b.label)),
];
