import { testCards as testNumbers } from '@lectern/core/contract/enrollments';
import type { InstitutionSettings } from '@lectern/core/contract/institutions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCardNumber } from '@/features/enrollments/card-format';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { Badge } from '@/ui/badge';
import { Columns } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { PaymentInstructions } from './payment-instructions';

type Props = Pick<InstitutionSettings, 'payout'>;

export function PayoutPanel({ payout }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setPayout = useAction(api.institutions.setPayout);
  const isReal = Boolean(payout.instructions);
  const readyAs = isReal ? 'real' : 'testOnly';
  const status = payout.ready ? readyAs : 'notReady';

  return (
    <>
      <Notice
        tone={payout.ready ? 'note' : 'warning'}
        message={t(`settings.payout.${status}`)}
        detail={t(`settings.payout.${status}Detail`)}
      />
      <PaymentInstructions instructions={payout.instructions} />
      <Columns>
        <Section title={t('settings.payout.ways')}>
          <SwitchRow
            label={t('settings.payout.testCards')}
            detail={t('settings.payout.testCardsDetail')}
            value={payout.testCards}
            disabled={isReal || !payout.testCardsAllowed || !isOnline || setPayout.busy}
            onChange={(testCards) => void setPayout.run({ testCards })}
          />
          {!payout.testCardsAllowed && (
            <Notice
              message={t('settings.payout.notAllowed')}
              detail={t('settings.payout.notAllowedDetail')}
            />
          )}
        </Section>
        {payout.testCards && (
          <Section title={t('settings.payout.numbers')}>
            <ListRow
              title={formatCardNumber(testNumbers.succeeds)}
              badge={<Badge tone="good" label={t('settings.payout.succeeds')} />}
            />
            <ListRow
              title={formatCardNumber(testNumbers.declined)}
              badge={<Badge tone="bad" label={t('settings.payout.declined')} />}
            />
          </Section>
        )}
      </Columns>
    </>
  );
}
