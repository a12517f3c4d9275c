import { isStaff } from '@lectern/core/contract/route';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/features/messages/home-parts';
import { api, assetSource } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { BrandMark } from '@/ui/brand-mark';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';
import { Greeting } from './greeting';
import { ParticipantBlocks } from './participant-blocks';

const staffCode = lazyCode(() => import('./staff-blocks'));

/** People wait here for a lesson: rooms open by the clock, and ended sessions leave by a reread. */
const TICK_MS = 5000;
const REREAD_MS = 60_000;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, institution } = useMe();
  const { name, logoUrl } = institution;
  const now = useNow(TICK_MS);
  const query = useApiQuery(api.home.get, undefined, { refetchInterval: REREAD_MS });
  // On a wide window the open drawer already carries the brand.
  const isWide = useIsWide();
  const brand = <BrandMark name={name} logo={logoUrl && assetSource(logoUrl)} />;

  return (
    <Screen
      title={t('navigation.home')}
      header={isWide ? <Greeting /> : brand}
      actions={
        !isWide &&
        !isStaff(member.role) && (
          <>
            <IconButton
              icon="calendar-outline"
              label={t('navigation.schedule')}
              onPress={() => router.navigate('/schedule')}
            />
            <InboxButton />
          </>
        )
      }
      onRefresh={() => isOnline() && query.refetch()}
    >
      {!isWide && <Greeting />}
      <QueryView query={query}>
        {(home) =>
          home.view === 'staff' ? (
            <LazyView code={staffCode}>
              {(code) => <code.StaffBlocks home={home} now={now} />}
            </LazyView>
          ) : (
            <ParticipantBlocks home={home} now={now} />
          )
        }
      </QueryView>
    </Screen>
  );
}
