import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { useIsOnline } from './network';
import { loadPage } from './page';

export interface LazyCode<Code> {
  fetch: () => Promise<Code>;
  arrived?: Code;
}

/** Code that the web fetches apart. Unlike React's `lazy`, it can be asked for again. */
export function lazyCode<Code>(load: () => Promise<Code>): LazyCode<Code> {
  async function loadWithWords(): Promise<Code> {
    // First, since it also brings the code that lazy parts share. A module that Metro has put there
    // has no file of its own, and `load` would take it to be present.
    await import('./all-words');
    return load();
  }
  const code: LazyCode<Code> = { fetch: async () => (code.arrived ??= await loadWithWords()) };
  return code;
}

interface Props<Code> {
  code: LazyCode<Code>;
  children: (code: Code) => ReactNode;
  /** Goes around the message that the code did not arrive. */
  frame?: (message: ReactNode) => ReactNode;
}

/** Draws with the code once it has arrived. After a failure it tries again on reconnect. */
export function LazyView<Code>({ code, children, frame }: Props<Code>): ReactNode {
  const isOnline = useIsOnline();
  const [arrived, setArrived] = useState(code.arrived);
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    code.fetch().then(setArrived, setFailure);
  }, [code, isOnline]);

  if (arrived) return children(arrived);
  if (!failure) return <LoadingState />;
  // Anything else was thrown by the code itself, and is a crash.
  if (failure.name !== 'AsyncRequireError') throw failure;
  const message = <NotArrived onRetry={() => code.fetch().then(setArrived, setFailure)} />;
  return frame ? frame(message) : message;
}

function NotArrived({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Stack>
      <EmptyState
        icon="cloud-offline-outline"
        title={t(isOnline ? 'common.loadFailed' : 'platform.notCachedTitle')}
        message={t(isOnline ? 'platform.unreachable' : 'platform.notCachedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
      {/* After an upgrade, the server no longer has the files that this page knows of. */}
      {isOnline && Platform.OS === 'web' && (
        <Button variant="link" label={t('platform.reload')} onPress={() => loadPage()} />
      )}
    </Stack>
  );
}
