import type { StaffCourse } from '@lectern/core/contract/courses';
import { outlineOf, type Group } from '@lectern/core/rules/outline';
import type { Move } from '@lectern/core/rules/outline-moves';
import { router } from 'expo-router';
import { startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropZone } from '@/features/assets/drop-zone';
import { UploadList } from '@/features/assets/upload-list';
import { useAddMaterial } from '@/features/materials/use-add-material';
import type { LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Inline, Stack } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { DragSurface } from '../drag/drag-surface';
import { AddMenu } from './add-menu';
import { EditorGroup } from './editor-group';
import { EditorRow } from './editor-row';
import { ItemMenu, SectionMenu } from './menus';
import { MoveSheet } from './move-sheet';
import type { OpenSheet } from './open-sheet';
import { SectionSheet } from './section-sheet';
import { useEdits } from './use-edits';
import { useFolds } from './use-folds';
import { useMoves } from './use-moves';

export function SyllabusEditor({ course: saved }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [course, move] = useMoves(saved);
  const groups = outlineOf(course);
  const folds = useFolds(groups);
  const edits = useEdits();
  const materials = useAddMaterial({ courseId: course.id });
  const [sheet, show] = useState<OpenSheet | null>(null);
  const [focused, setFocused] = useState<Move>();

  const readOnly = course.status === 'archived';
  const sectionIds = course.sections.map(({ id }) => id);
  const areAllOpen = sectionIds.every(folds.isOpen);
  const feedback = course.assessments.find(({ isFeedback }) => isFeedback);
  const close = () => show(null);

  // A file bound for a section that has gone shows among the items in none, with its problem.
  const uploadsInto = ({ section }: Group) =>
    materials.uploads.items.filter(
      ({ tag }) => sectionIds.find((id) => id === tag.sectionId) === section?.id,
    );
  const shown = groups.filter(
    (group) => group.section ?? group.entries.length + uploadsInto(group).length > 0,
  );

  function moveFromMenu(next: Move, title: string): void {
    if (next.of === 'item' && next.sectionId) folds.setOpen([next.sectionId], true);
    move(next);
    setFocused(next);
    toast(t('syllabus.moved', { title }));
  }

  function drop(next: Move): void {
    setFocused(undefined);
    move(next);
  }

  function addFiles(files: LocalFile[], sectionId?: string): void {
    if (sectionId) folds.setOpen([sectionId], true);
    materials.addFiles({ sectionId }, files);
  }

  const menu = { groups, edits, show, onMove: moveFromMenu };

  return (
    <Stack>
      {shown.length === 0 && (
        <DropZone disabled={readOnly} onFiles={addFiles}>
          <EmptyState
            icon="calendar-outline"
            title={t('syllabus.emptyTitle')}
            message={t(readOnly ? 'syllabus.emptyArchived' : 'syllabus.emptyMessage')}
            action={
              readOnly
                ? undefined
                : {
                    icon: 'repeat-outline',
                    label: t('syllabus.add.series'),
                    onPress: () => router.push(`/courses/${course.id}/series`),
                  }
            }
          />
        </DropZone>
      )}
      {shown.length > 0 && (
        <Inline>
          <Stack grow>{!readOnly && <Text variant="detail">{t('syllabus.gripHint')}</Text>}</Stack>
          {sectionIds.length > 1 && (
            <Button
              variant="link"
              label={t(areAllOpen ? 'syllabus.collapseAll' : 'syllabus.expandAll')}
              // Hundreds of rows are drawn in slices, between which the screen still answers.
              onPress={() => startTransition(() => folds.setOpen(sectionIds, !areAllOpen))}
            />
          )}
        </Inline>
      )}
      {shown.length > 0 && (
        <DragSurface groups={groups} onDrop={drop}>
          {shown.map((group) => (
            <EditorGroup
              key={group.section?.id ?? ''}
              group={group}
              readOnly={readOnly}
              folds={folds}
              show={show}
              focused={focused}
              onFiles={(files) => addFiles(files, group.section?.id)}
              uploads={<UploadList uploads={{ ...materials.uploads, items: uploadsInto(group) }} />}
            />
          ))}
        </DragSurface>
      )}
      {!readOnly && (
        <Inline wrap>
          {shown.length === 0 && (
            <Button
              grow
              compact
              variant="secondary"
              label={t('syllabus.add.session')}
              onPress={() => router.push(`/courses/${course.id}/sessions/new`)}
            />
          )}
          <Button
            grow
            compact
            variant="secondary"
            label={t('syllabus.add.section')}
            onPress={() => show({ name: 'sectionForm' })}
          />
          {shown[0]?.section !== null && (
            <Button
              grow
              compact
              variant="secondary"
              label={t('syllabus.add.item')}
              onPress={() => show({ name: 'add', title: t('syllabus.add.toCourse'), place: {} })}
            />
          )}
        </Inline>
      )}
      {feedback && <EditorRow kind="assessment" item={feedback} readOnly={readOnly} show={show} />}

      {sheet?.name === 'add' && (
        <AddMenu
          courseId={course.id}
          title={sheet.title}
          place={sheet.place}
          materials={materials}
          onClose={close}
        />
      )}
      {sheet?.name === 'itemMenu' && <ItemMenu {...menu} entry={sheet.entry} />}
      {sheet?.name === 'sectionMenu' && <SectionMenu {...menu} section={sheet.section} />}
      {sheet?.name === 'moveItem' && (
        <MoveSheet entry={sheet.entry} groups={groups} onMove={moveFromMenu} onClose={close} />
      )}
      {sheet?.name === 'sectionForm' && (
        <SectionSheet
          course={course}
          section={sheet.section}
          onSaved={({ id }) => folds.setOpen([id], true)}
          onClose={close}
        />
      )}
    </Stack>
  );
}
