import { institutionFields, type InstitutionSettings } from '@lectern/core/contract/institutions';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicPagesPanel } from '@/features/storefront/public-pages-panel';
import { StoragePanel } from '@/features/assets/storage-panel';
import { NoticesPanel } from '@/features/notices/notices-panel';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { useMenuLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { TabStrip } from '@/ui/tab-strip';
import { useIsWide } from '@/ui/use-is-wide';
import { InstitutionFields } from './institution-fields';
import { PayoutPanel } from './payout-panel';

const TABS = ['institution', 'payout', 'notices', 'public', 'storage'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.institutions.settings);
  return (
    <QueryScreen query={query} title={t('navigation.settings')}>
      {(settings) => <Settings settings={settings} />}
    </QueryScreen>
  );
}

/** The form lives above the tabs, so that a look at another tab loses nothing. */
function Settings({ settings }: { settings: InstitutionSettings }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const [tab, setTab] = useTabParam(TABS);
  const { name, primaryColor, timeZone, currency, country, smsSender } = settings;
  const form = useApiForm({
    schema: institutionFields,
    defaultValues: { name, primaryColor, timeZone, currency, country, smsSender },
    submit: api.institutions.update,
    confirmation: t('settings.saved'),
  });
  const { reset } = form;
  useMenuLeaveGuard(form.unsaved, { href: '/settings', discard: () => reset() });

  // The form may have opened on a cached copy, which must not be saved over newer settings.
  useEffect(() => {
    reset(
      { name, primaryColor, timeZone, currency, country, smsSender },
      { keepDirtyValues: true },
    );
  }, [reset, name, primaryColor, timeZone, currency, country, smsSender]);

  const title = t('navigation.settings');
  const tabs = TABS.map((value) => ({ value, label: t(`settings.tabs.${value}`) }));
  const footer = (
    <>
      <FormError error={form.error} />
      <Inline justify="flex-end">
        <Button
          grow={!isWide}
          label={t('settings.save')}
          busy={form.busy}
          disabled={!isOnline}
          onPress={form.submit}
        />
      </Inline>
    </>
  );

  return (
    <Screen
      key={tab}
      title={title}
      toolbar={<TabStrip label={title} options={tabs} value={tab} onChange={setTab} />}
      footer={tab === 'institution' && footer}
    >
      {tab === 'institution' && (
        <InstitutionFields control={form.control} logoUrl={settings.logoUrl} />
      )}
      {tab === 'payout' && <PayoutPanel payout={settings.payout} />}
      {tab === 'notices' && <NoticesPanel />}
      {tab === 'public' && <PublicPagesPanel />}
      {tab === 'storage' && <StoragePanel />}
    </Screen>
  );
}
