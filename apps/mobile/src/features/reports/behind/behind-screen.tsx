import { SCORE_BANDS } from '@lectern/core/rules/statistics';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReportFilter } from '../parts/use-report-filter';
import { PeopleBehind } from './people-behind';
import { SalesBehind } from './sales-behind';
import { peopleViews, salesViews, type PeopleViewName } from './views';

/** The people behind whichever figure the address names, or else everyone enrolled. */
export function BehindScreen(): ReactNode {
  const { filter } = useReportFilter();
  const params = useLocalSearchParams<{ view?: string; band?: string; currency?: string }>();

  const sales = salesViews.find((name) => name === params.view);
  if (sales) return <SalesBehind name={sales} filter={filter} currency={params.currency} />;

  const names = Object.keys(peopleViews) as PeopleViewName[];
  const name = names.find((each) => each === params.view) ?? 'enrolled';
  const band = SCORE_BANDS.find((from) => String(from) === params.band) ?? 0;
  return <PeopleBehind name={name} filter={filter} band={name === 'band' ? band : undefined} />;
}
