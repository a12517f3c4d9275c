import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isWithdrawn } from '@/platform/cache';
import { isOnline } from '@/platform/network';
import { QueryView } from '@/platform/query-view';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { space } from '@/ui/theme';

/** The scrolling body of a tab without a long list. Its children stand 20 apart. */
export function ReportScroll(props: { onRefresh?: () => unknown; children: ReactNode }): ReactNode {
  return (
    <ScrollView {...useScrolling(props.onRefresh)}>
      <Gutters style={styles.body}>{props.children}</Gutters>
    </ScrollView>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Draws the whole body: a `ReportScroll`, a `PeopleTable` or a list of its own. */
  children: (data: Data, refresh: () => unknown) => ReactNode;
}

/** A report's data, or why there is none: loading, offline or an error. */
export function ReportBody<Data>({ query, children }: Props<Data>): ReactNode {
  const refresh = (): unknown => isOnline() && query.refetch();
  if (query.data !== undefined && !isWithdrawn(query.error)) return children(query.data, refresh);
  return (
    <ReportScroll>
      <QueryView query={query}>{() => null}</QueryView>
    </ReportScroll>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl },
});
