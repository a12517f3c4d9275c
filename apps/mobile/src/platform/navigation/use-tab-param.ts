import { router, useLocalSearchParams } from 'expo-router';

/** A screen's tab, kept in `?tab=` so that links and reloads reach it. The first is the default. */
export function useTabParam<Tab extends string>(
  tabs: readonly [Tab, ...Tab[]],
): [Tab, (tab: Tab) => void] {
  const params = useLocalSearchParams<{ tab?: string }>();
  const current = tabs.find((tab) => tab === params.tab) ?? tabs[0];
  return [current, (tab) => router.setParams({ tab })];
}
