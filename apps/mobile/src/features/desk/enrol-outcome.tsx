import type { DeskEnrollment, PassedOver } from '@lectern/core/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';

const REASONS: PassedOver['reason'][] = ['holding', 'deactivated', 'staff', 'enrolled'];
const NAMES_SHOWN = 20;

/** What came of enrolling, where it was not simply everyone on the terms given. */
export function EnrolOutcome({ outcome }: { outcome: DeskEnrollment }): ReactNode {
  const { t } = useTranslation();
  const { alreadyPaid, passedOver } = outcome;

  function noticeOf(reason: PassedOver['reason']): ReactNode {
    const people = passedOver.filter((person) => person.reason === reason);
    if (people.length === 0) return null;
    const names = people.slice(0, NAMES_SHOWN).map(({ name }) => name);
    const more = people.length - names.length;
    if (more > 0) names.push(t('desk.enrol.more', { count: more }));
    return (
      <Notice
        key={reason}
        tone={reason === 'enrolled' ? 'neutral' : 'warning'}
        message={names.join(', ')}
        detail={t(`desk.enrol.passedOver.${reason}`)}
      />
    );
  }

  return (
    <>
      {alreadyPaid > 0 && (
        <Notice tone="good" message={t('desk.enrol.alreadyPaid', { count: alreadyPaid })} />
      )}
      {REASONS.map(noticeOf)}
    </>
  );
}
