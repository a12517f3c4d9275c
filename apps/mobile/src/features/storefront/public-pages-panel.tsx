import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Columns } from '@/ui/layout';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { LinkCard } from './link-card';

/** In Settings: the switch for every public page, and the catalogue's link. */
export function PublicPagesPanel(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useApiQuery(api.storefront.catalogueLink);
  const setPublic = useAction(api.storefront.setPublic);

  return (
    <QueryView query={query}>
      {(link) => (
        <Columns>
          <Section title={t('storefront.settings.title')}>
            <SwitchRow
              label={t('storefront.settings.switch')}
              detail={t('storefront.settings.detail')}
              value={link.isPublic}
              disabled={!isOnline || setPublic.busy}
              onChange={(isPublic) => void setPublic.run({ isPublic })}
            />
          </Section>
          {link.isPublic && (
            <Section title={t('storefront.settings.catalogue')}>
              <LinkCard url={link.url} />
            </Section>
          )}
        </Columns>
      )}
    </QueryView>
  );
}
