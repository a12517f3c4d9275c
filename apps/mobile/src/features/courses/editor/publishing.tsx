import type { PublishBlocker, StaffCourse } from '@lectern/core/contract/courses';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';

/** What stands between the course and the catalogue. Each blocker leads to its fix. */
export function PublishingNotices({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const { id, status, blockers } = course;

  if (status === 'archived')
    return <Notice tone="neutral" message={t('courses.editor.archived')} />;
  if (blockers.length === 0) {
    return status === 'draft' && <Notice tone="good" message={t('courses.editor.ready')} />;
  }

  const fixes: Record<PublishBlocker, Href> = {
    no_sessions: `/courses/${id}/sessions/new`,
    payout_not_ready: '/settings?tab=payout',
  };
  return blockers.map((blocker) =>
    blocker === 'payout_not_ready' && !isAdmin ? (
      <Notice key={blocker} tone="warning" message={t('courses.editor.askAdmin')} />
    ) : (
      <Notice
        key={blocker}
        message={t(`courses.editor.blockers.${blocker}`)}
        onPress={() => router.push(fixes[blocker])}
      />
    ),
  );
}

export function PublishButton({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, status, blockers } = course;
  const publish = useAction(api.courses.publish);
  const unpublish = useAction(api.courses.unpublish);

  async function askToUnpublish(): Promise<void> {
    const isSure = await confirm({
      title: t('courses.editor.unpublishTitle'),
      message: t('courses.editor.unpublishMessage'),
      confirmLabel: t('courses.editor.unpublish'),
    });
    if (isSure) await unpublish.run({ id });
  }

  if (status === 'published') {
    return (
      <Button
        grow
        variant="secondary"
        label={t('courses.editor.unpublish')}
        busy={unpublish.busy}
        disabled={!isOnline}
        onPress={() => void askToUnpublish()}
      />
    );
  }
  return (
    <Button
      grow
      label={t('courses.editor.publish')}
      busy={publish.busy}
      disabled={!isOnline || status === 'archived' || blockers.length > 0}
      onPress={() => void publish.run({ id })}
    />
  );
}
