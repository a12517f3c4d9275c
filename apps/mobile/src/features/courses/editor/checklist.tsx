import type { PublishBlocker, StaffCourse } from '@lectern/core/contract/courses';
import { findWarnings, type Warning, type WarningCode } from '@lectern/core/rules/publishing';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/platform/clock';
import { i18n } from '@/platform/i18n';
import { useMe } from '@/platform/sign-in';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { afterSheetCloses } from '@/ui/sheet-frame';
import { Text } from '@/ui/text';
import { sizes, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Place } from './tabs';

const CHECK_EVERY_MS = 60_000;

/** Where each warning is mended: in the editor, or on the first session at fault. */
const FIXES: Record<WarningCode, Place | 'session'> = {
  salesClosed: 'salesClose',
  pastSessions: 'session',
  noVideo: 'session',
  noLocation: 'session',
  nothingToAttend: 'completionRule',
  nothingToScore: 'completionRule',
  emptySections: 'syllabus',
  noTrainer: 'trainers',
  noDescription: 'description',
  noOutcomes: 'outcomes',
  noCover: 'cover',
};

interface Props {
  course: StaffCourse;
  onShow: (place: Place) => void;
  /** Runs a jump, once whatever lies over the editor has gone. */
  leave?: (jump: () => void) => void;
}

const atOnce = (jump: () => void): void => jump();

function useWarnings(course: StaffCourse): Warning[] {
  const warnings = findWarnings(course, useNow(CHECK_EVERY_MS));
  // Adding the session that it lacks will most likely settle this one too.
  const hasNoSessions = course.blockers.includes('no_sessions');
  return warnings.filter(({ code }) => !(hasNoSessions && code === 'nothingToAttend'));
}

/** What stands between the course and the catalogue. Each leads to its fix. */
export function Blockers({ course, leave = atOnce }: Omit<Props, 'onShow'>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const fixes: Record<PublishBlocker, Href> = {
    no_sessions: `/courses/${course.id}/sessions/new`,
    payout_not_ready: '/settings?tab=payout',
  };
  return course.blockers.map((blocker) =>
    blocker === 'payout_not_ready' && !isAdmin ? (
      <Notice key={blocker} tone="warning" message={t('courses.publishing.askAdmin')} />
    ) : (
      <Notice
        key={blocker}
        message={t(`courses.publishing.blockers.${blocker}`)}
        onPress={() => leave(() => router.push(fixes[blocker]))}
      />
    ),
  );
}

export function Checklist({ course, onShow, leave = atOnce }: Props): ReactNode {
  const { t } = useTranslation();
  const warnings = useWarnings(course);

  function mend({ code, ids }: Warning): void {
    const fix = FIXES[code];
    if (fix === 'session') router.push(`/sessions/${ids[0]}/edit`);
    else onShow(fix);
  }

  return (
    <Stack>
      <Blockers course={course} leave={leave} />
      {course.blockers.length === 0 && <Notice tone="good" message={allClear(course)} />}
      {warnings.length > 0 && (
        <Card>
          <Text variant="label" level={2}>
            {t('courses.publishing.suggestions')}
          </Text>
          {warnings.map((warning) => (
            <ListRow
              key={warning.code}
              inner
              title={t(`courses.publishing.warnings.${warning.code}`, {
                count: warning.ids.length,
              })}
              detail={t(`courses.publishing.warnings.${warning.code}Detail`)}
              onPress={() => leave(() => mend(warning))}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}

function allClear({ status }: StaffCourse): string {
  return i18n.t(status === 'draft' ? 'courses.publishing.ready' : 'courses.publishing.inCatalogue');
}

/** For a phone: the checklist's count on one line, which opens it. */
export function ChecklistLine({ course, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const blockers = course.blockers.length;
  const warnings = useWarnings(course).length;
  const tone = blockers > 0 ? 'warning' : 'good';
  const title = t('courses.publishing.checklist');
  const summary = [
    blockers > 0 ? t('courses.publishing.blockerCount', { count: blockers }) : allClear(course),
    ...(warnings > 0 ? [t('courses.publishing.warningCount', { count: warnings })] : []),
  ].join(' · ');

  function leave(jump: () => void): void {
    setOpen(false);
    afterSheetCloses(jump);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${summary}`}
        onPress={() => setOpen(true)}
        style={styles.line}
      >
        <Icon name={blockers > 0 ? 'warning-outline' : 'checkmark-circle-outline'} tone={tone} />
        <Text variant="strong" tone={tone} style={styles.summary}>
          {summary}
        </Text>
        <Icon name="chevron-up" size={18} tone="muted" />
      </Touchable>
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Checklist course={course} onShow={onShow} leave={leave} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Its full tap height comes out of the footer's padding.
  line: {
    minHeight: sizes.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.md,
  },
  summary: { flex: 1 },
});
