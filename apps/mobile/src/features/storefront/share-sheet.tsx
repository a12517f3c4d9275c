import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { EmptyState } from '@/ui/empty-state';
import { Sheet } from '@/ui/sheet';

/** Only staff share a course, and drawing its QR code takes two libraries. */
const cardCode = lazyCode(() => import('./link-card'));

interface Props {
  course: { id: string; title: string };
  onClose: () => void;
}

export function ShareSheet({ course, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.storefront.courseLink, { id: course.id });
  return (
    <Sheet title={t('storefront.shareCourse')} subtitle={course.title} onClose={onClose}>
      <QueryView query={query}>
        {({ url, isPublic }) =>
          isPublic ? (
            <LazyView code={cardCode}>{(code) => <code.LinkCard url={url} />}</LazyView>
          ) : (
            <PagesAreOff />
          )
        }
      </QueryView>
    </Sheet>
  );
}

function PagesAreOff(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const { run, busy } = useAction(api.storefront.setPublic);
  const switchOn = {
    label: t('storefront.off.switchOn'),
    busy,
    onPress: () => void run({ isPublic: true }),
  };
  return (
    <EmptyState
      icon="globe-outline"
      title={t('storefront.off.title')}
      message={t(isAdmin ? 'storefront.off.forAdmin' : 'storefront.off.forTrainer')}
      action={isAdmin ? switchOn : undefined}
    />
  );
}
