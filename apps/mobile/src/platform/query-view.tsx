import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import type { ScreenFrameProps } from '@/ui/screen-frame';
import { errorText } from './api';
import { isWithdrawn } from './cache';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

interface ViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

export function dataToShow<Data>(query: Query<Data>): Data | undefined {
  return isWithdrawn(query.error) ? undefined : query.data;
}

/** Draws a query's data, or why there is none: loading, offline or an error. */
export function QueryView<Data>({ query, children }: ViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = dataToShow(query);
  if (data !== undefined) return children(data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('platform.notCachedTitle')}
        message={t('platform.notCachedMessage')}
      />
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <ErrorState
      message={errorText(query.error)}
      onRetry={() => void query.refetch()}
      retrying={query.isFetching}
    />
  );
}

/** For a screen whose header or footer needs the data: `children` draws the whole `Screen`. */
export function QueryScreen<Data>({
  query,
  children,
  ...frame
}: ViewProps<Data> & ScreenFrameProps): ReactNode {
  const data = dataToShow(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...frame}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
