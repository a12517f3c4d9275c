import type { Group } from '@lectern/core/rules/outline';
import type { Move } from '@lectern/core/rules/outline-moves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DropZone } from '@/features/assets/drop-zone';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import type { LocalFile } from '@/platform/uploads';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Fold } from '@/ui/fold';
import { joinDetails } from '@/ui/join-details';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { Listed } from '../describe-entry';
import { DragHandle, DropTarget } from '../drag/drag-surface';
import { NO_SECTION } from '../drag/drop-slots';
import { EditorRow } from './editor-row';
import type { ShowSheet } from './open-sheet';
import type { Folds } from './use-folds';

interface Props {
  group: Group;
  readOnly: boolean;
  folds: Folds;
  show: ShowSheet;
  /** The last move made from a menu. */
  focused: Move | undefined;
  onFiles: (files: LocalFile[]) => void;
  /** The files that are on their way into it. */
  uploads: ReactNode;
}

function rowsOf({ entries }: Group): Listed[] {
  return entries.flatMap((entry): Listed[] =>
    entry.kind === 'session'
      ? [
          { kind: 'session', item: entry.item },
          ...entry.attached.map((item) => ({ kind: 'material' as const, item })),
        ]
      : [entry],
  );
}

/** A section's card, or the plain card of the items that are in none. */
export function EditorGroup(props: Props): ReactNode {
  const { group, readOnly, folds, show, focused, onFiles, uploads } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const { section } = group;
  const rows = rowsOf(group);
  const focusKeyOf = (id: string) => (focused?.id === id ? focused : undefined);
  const title = section
    ? t('syllabus.add.to', { title: section.title })
    : t('syllabus.add.toCourse');

  const body = (
    <>
      {rows.map((row) => (
        <EditorRow
          key={row.item.id}
          {...row}
          readOnly={readOnly}
          show={show}
          focusKey={focusKeyOf(row.item.id)}
        />
      ))}
      {uploads}
      {readOnly && rows.length === 0 && <Text variant="detail">{t('syllabus.emptySection')}</Text>}
      {!readOnly && (
        <Button
          variant="link"
          icon="add"
          label={t('syllabus.add.label')}
          accessibilityLabel={title}
          onPress={() => show({ name: 'add', title, place: { sectionId: section?.id } })}
          style={styles.add}
        />
      )}
    </>
  );

  return (
    <DropTarget id={section?.id ?? NO_SECTION}>
      <DropZone disabled={readOnly} onFiles={onFiles}>
        {section ? (
          <Fold
            variant="section"
            title={section.title}
            summary={joinDetails(
              section.releaseAt && t('syllabus.from', { date: format.date(section.releaseAt) }),
              t('syllabus.itemCount', { count: rows.length }),
            )}
            badge={
              section.releaseAt &&
              new Date(section.releaseAt) > now && <Badge label={t('syllabus.badges.hidden')} />
            }
            isOpen={folds.isOpen(section.id)}
            onToggle={() => folds.setOpen([section.id], !folds.isOpen(section.id))}
            trailing={
              !readOnly && (
                <DragHandle
                  kind="section"
                  id={section.id}
                  title={section.title}
                  focusKey={focusKeyOf(section.id)}
                  onPress={() => show({ name: 'sectionMenu', section })}
                />
              )
            }
          >
            {body}
          </Fold>
        ) : (
          <Card role="group" aria-label={t('syllabus.noSection')} style={styles.loose}>
            {body}
          </Card>
        )}
      </DropZone>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  loose: { gap: space.sm },
  add: { alignSelf: 'flex-start', marginTop: -space.xs, marginBottom: -space.md },
});
