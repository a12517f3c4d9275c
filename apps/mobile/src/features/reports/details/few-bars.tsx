import type { ReactNode } from 'react';
import type { Bar } from '../parts/chart-card';
import { RowBars } from '../parts/row-bars';
import { ShowMore } from './show-more';

/** Bars of percentages, few enough at first that the people under them stay in reach. */
export function FewBars({ bars, first = 3 }: { bars: Bar[]; first?: number }): ReactNode {
  return (
    <ShowMore items={bars} first={first}>
      {(shown) => <RowBars bars={shown} max={100} />}
    </ShowMore>
  );
}
