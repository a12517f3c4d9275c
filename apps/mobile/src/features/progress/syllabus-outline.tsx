import type { Course } from '@lectern/core/contract/courses';
import type { Section } from '@lectern/core/contract/syllabus';
import { outlineOf, type Entry } from '@lectern/core/rules/outline';
import { feedbackOf, progressOf, withAttached } from '@lectern/core/rules/progress';
import { roomState } from '@lectern/core/rules/room';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROOM_CHECK_MS } from '@/features/sessions/join-button';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Fold } from '@/ui/fold';
import { Icon } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { EntryRow } from './entry-row';
import type { PartInCourse } from './use-part-in-course';

/** Folded sections draw no rows, and a long one draws this many at a time. */
const ROWS_AT_ONCE = 40;

interface Props {
  course: Course;
  part: PartInCourse;
  /** Its section starts open. Without it, the first that has anything in it does. */
  next?: Entry;
}

export function SyllabusOutline({ course, part, next }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(ROOM_CHECK_MS);
  const groups = outlineOf(course).map(({ section, entries }) => ({
    section,
    rows: withAttached(entries),
  }));
  const feedback = feedbackOf(course);
  const leadId = next?.item.sectionId ?? groups.find(({ rows }) => rows.length > 0)?.section?.id;

  if (groups.every(({ section, rows }) => !section && rows.length === 0)) {
    return <EmptyState icon="calendar-outline" title={t('courses.detail.noSessions')} />;
  }
  return (
    <Stack>
      {[...groups, { section: null, rows: feedback }].map(({ section, rows }, index) => {
        const list = { rows, part, now };
        if (section) {
          return (
            <SectionFold
              key={section.id}
              {...list}
              section={section}
              leads={section.id === leadId}
            />
          );
        }
        return (
          rows.length > 0 && (
            <Card key={index === 0 ? 'loose' : 'feedback'} style={styles.loose}>
              <Rows {...list} />
            </Card>
          )
        );
      })}
    </Stack>
  );
}

interface RowsProps {
  rows: Entry[];
  part: PartInCourse;
  now: Date;
}

function hasOpenRoom({ kind, item }: Entry, { mayJoin }: PartInCourse, now: Date): boolean {
  return mayJoin && kind === 'session' && roomState(item, now) === 'open';
}

function SectionFold({
  section,
  leads,
  ...list
}: RowsProps & { section: Section; leads: boolean }): ReactNode {
  const { rows, part, now } = list;
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<boolean>();
  const isOpen = chosen ?? (leads || rows.some((row) => hasOpenRoom(row, part, now)));
  const { title, releaseAt } = section;
  const opensOn =
    releaseAt &&
    now < new Date(releaseAt) &&
    t('progress.opensOn', { date: format.dateTime(releaseAt) });
  if (opensOn && rows.length === 0) return <Unreleased title={title} caption={opensOn} />;

  const { done, total } = progressOf(rows.map(({ item }) => item.done));
  const count =
    part.isEnrolled && total > 0
      ? t('progress.doneOf', { done, total })
      : t('syllabus.itemCount', { count: rows.length });

  function badge(): ReactNode {
    if (total > 0 && done === total)
      return <Icon name="checkmark-circle" size={22} tone="accent" />;
    const hidesPreview = part.isVisitor && !isOpen && rows.some(({ item }) => item.freePreview);
    return hidesPreview && <Badge tone="note" label={t('progress.preview')} />;
  }

  return (
    <Fold
      variant="section"
      title={title}
      summary={joinDetails(opensOn, count)}
      badge={badge()}
      isOpen={isOpen}
      onToggle={() => setChosen(!isOpen)}
    >
      {rows.length > 0 ? (
        <Rows {...list} />
      ) : (
        <Text variant="detail">{t('progress.emptySection')}</Text>
      )}
    </Fold>
  );
}

function Unreleased({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <Card role="group" aria-label={title} style={styles.unreleased}>
      <Inline>
        <View style={styles.words}>
          <Text variant="detail">{caption}</Text>
          <Text variant="section" tone="muted">
            {title}
          </Text>
        </View>
        <Icon name="time-outline" tone="muted" />
      </Inline>
    </Card>
  );
}

function Rows({ rows, part, now }: RowsProps): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const more = Math.min(ROWS_AT_ONCE, rows.length - limit);
  return (
    <>
      {rows.slice(0, limit).map((entry) => (
        <View
          key={entry.item.id}
          style={entry.kind === 'material' && entry.item.sessionId !== null && styles.attached}
        >
          <EntryRow
            entry={entry}
            marksPreview={!part.isEnrolled}
            isRoomOpen={hasOpenRoom(entry, part, now)}
          />
        </View>
      ))}
      {more > 0 && (
        <Button
          variant="link"
          label={t('progress.showMore', { count: more })}
          onPress={() => setLimit(limit + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loose: { gap: space.sm },
  unreleased: { paddingVertical: 12 },
  words: { flex: 1 },
  attached: { marginLeft: space.xl },
});
