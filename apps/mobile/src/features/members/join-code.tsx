import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';
import { SwitchRow } from '@/ui/switch-row';
import { CodeCard } from './code-card';

/** Nothing while joining by code is off. */
export function JoinCodeCard(): ReactNode {
  const { t } = useTranslation();
  const code = useApiQuery(api.members.joinCode).data?.code;
  if (!code) return null;
  return (
    <CodeCard label={t('people.joinCode.label')} code={code} detail={t('people.joinCode.detail')} />
  );
}

/** The card, and for an admin the controls that go with it. */
export function JoinCodePanel(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const query = useApiQuery(api.members.joinCode);
  return (
    <QueryView query={query}>
      {({ code }) => (
        <Columns gap="md">
          {code && <JoinCodeCard />}
          {isAdmin && <JoinCodeControls isOn={code !== null} />}
          {!isAdmin && !code && <Notice message={t('people.joinCode.isOff')} />}
        </Columns>
      )}
    </QueryView>
  );
}

function JoinCodeControls({ isOn }: { isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const replace = useAction(() => api.members.replaceJoinCode(), {
    confirmation: t('people.joinCode.replaced'),
  });
  const switchOff = useAction(() => api.members.removeJoinCode());

  async function askBefore(change: 'replace' | 'switchOff'): Promise<void> {
    const confirmed = await confirm({
      title: t(`people.joinCode.${change}Title`),
      message: t(`people.joinCode.${change}Message`),
      confirmLabel: t(`people.joinCode.${change}`),
      destructive: true,
    });
    if (confirmed) await { replace, switchOff }[change].run();
  }

  return (
    <Stack>
      <SwitchRow
        label={t('people.joinCode.allow')}
        detail={t(isOn ? 'people.joinCode.on' : 'people.joinCode.off')}
        value={isOn}
        disabled={!isOnline || replace.busy || switchOff.busy}
        onChange={(on) => void (on ? replace.run() : askBefore('switchOff'))}
      />
      {isOn && (
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('people.joinCode.replace')}
          busy={replace.busy}
          disabled={!isOnline}
          onPress={() => void askBefore('replace')}
        />
      )}
    </Stack>
  );
}
