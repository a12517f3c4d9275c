import type { NoticeSetting } from '@lectern/core/contract/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Card } from '@/ui/card';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';

/** In Settings: which reminders and notices go out, and which of them by SMS too. */
export function NoticesPanel(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.notices.settings);

  function draw({ items }: { items: NoticeSetting[] }): ReactNode {
    const cards = items.map((setting) => <KindCard key={setting.kind} setting={setting} />);
    const half = Math.ceil(cards.length / 2);
    return (
      <>
        <Notice tone="note" message={t('notices.intro')} detail={t('notices.introDetail')} />
        <Columns>
          <Stack>{cards.slice(0, half)}</Stack>
          <Stack>{cards.slice(half)}</Stack>
        </Columns>
      </>
    );
  }

  return <QueryView query={query}>{draw}</QueryView>;
}

function KindCard({ setting }: { setting: NoticeSetting }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useAction(api.notices.update);
  const { kind } = setting;
  const label = t(`notices.kinds.${kind}`);
  const isLocked = !isOnline || update.busy;

  return (
    <Card role="group" aria-label={label}>
      <SwitchRow
        inner
        label={label}
        detail={t(`notices.details.${kind}`)}
        value={setting.isOn}
        disabled={isLocked}
        onChange={(isOn) => void update.run({ kind, isOn })}
      />
      {setting.isOn && (
        <SwitchRow
          inner
          label={t('notices.bySms')}
          value={setting.bySms}
          disabled={isLocked}
          onChange={(bySms) => void update.run({ kind, bySms })}
        />
      )}
    </Card>
  );
}
