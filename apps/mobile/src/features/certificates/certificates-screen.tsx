import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery, usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { QueryView } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { EmptyState } from '@/ui/empty-state';
import { joinDetails } from '@/ui/join-details';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

/** For staff: the way to each course's certificates and, for admins, to the templates. */
export function CertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMe().member.role === 'admin';
  const query = usePagedQuery(api.courses.list, {});
  return (
    <QueryListScreen
      title={t('navigation.certificates')}
      subtitle={t('certificates.staffSubtitle')}
      query={query}
      listHeader={
        isAdmin && (
          <Stack gap="xl">
            <Templates />
            <Section title={t('navigation.courses')} />
          </Stack>
        )
      }
      renderItem={({ id, title, startsAt, seatsTaken }) => (
        <ListRow
          icon="library-outline"
          title={title}
          detail={joinDetails(
            startsAt && format.date(startsAt),
            t('certificates.participants', { count: seatsTaken ?? 0 }),
          )}
          onPress={() => router.push(`/courses/${id}/certificates`)}
        />
      )}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title={t('courses.list.empty')}
          action={{ label: t('navigation.courses'), onPress: () => router.navigate('/courses') }}
        />
      }
    />
  );
}

function Templates(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.certificates.templates);
  const startNew = () => router.push('/certificate-templates/new');
  return (
    <Section
      title={t('certificates.templates.heading')}
      detail={t('certificates.templates.detail')}
      action={{ label: t('certificates.templates.new'), icon: 'add', onPress: startNew }}
    >
      <ListRow
        icon="ribbon-outline"
        title={t('certificates.templates.standard')}
        detail={t('certificates.templates.standardDetail')}
        onPress={startNew}
      />
      <QueryView query={query}>
        {({ items }) =>
          items.map(({ id, title }) => (
            <ListRow
              key={id}
              icon="color-palette-outline"
              title={title}
              onPress={() => router.push(`/certificate-templates/${id}`)}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
