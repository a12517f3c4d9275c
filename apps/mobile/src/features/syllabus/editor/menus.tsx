import type { Section } from '@lectern/core/contract/syllabus';
import type { Group } from '@lectern/core/rules/outline';
import { stepItem, stepSection, type Move } from '@lectern/core/rules/outline-moves';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { ActionMenu, type MenuAction } from '@/ui/action-menu';
import { describeEntry, type Listed } from '../describe-entry';
import type { Subject } from '../drag/drop-slots';
import { editorOf } from '../editor-of';
import type { ShowSheet } from './open-sheet';
import type { Edits } from './use-edits';

interface MenuProps {
  groups: Group[];
  edits: Edits;
  onMove: (move: Move, title: string) => void;
  show: ShowSheet;
}

type SharedActions = Record<'up' | 'down' | 'duplicate' | 'remove', MenuAction>;

function useSharedActions(subject: Subject, { groups, edits, onMove }: MenuProps): SharedActions {
  const { t } = useTranslation();
  const isSection = subject.kind === 'section';

  function step(direction: 'up' | 'down', label: string): MenuAction {
    const move = (isSection ? stepSection : stepItem)(groups, subject.id, direction);
    const onPress = () => move && onMove(move, subject.title);
    return { icon: `arrow-${direction}-outline`, label, disabled: !move, onPress };
  }

  return {
    up: step('up', t('syllabus.menu.moveUp')),
    down: step('down', t('syllabus.menu.moveDown')),
    duplicate: {
      icon: 'copy-outline',
      label: t('syllabus.menu.duplicate'),
      onPress: () => edits.duplicate(subject),
    },
    remove: {
      icon: 'trash-outline',
      label: t(isSection ? 'syllabus.menu.deleteSection' : 'common.delete'),
      destructive: true,
      onPress: () => edits.remove(subject),
    },
  };
}

export function SectionMenu({ section, ...props }: MenuProps & { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { id, title } = section;
  const { up, down, duplicate, remove } = useSharedActions({ kind: 'section', id, title }, props);
  const edit: MenuAction = {
    icon: 'pencil-outline',
    label: t('syllabus.menu.editSection'),
    onPress: () => props.show({ name: 'sectionForm', section }),
  };
  return (
    <ActionMenu
      title={title}
      actions={[edit, up, down, duplicate, remove]}
      onClose={() => props.show(null)}
    />
  );
}

function canBePreviewed({ kind, item }: Listed): boolean {
  if (kind !== 'session') return kind === 'material';
  return item.freePreview || Boolean(item.recordingAssetId ?? item.videoUrl);
}

export function ItemMenu({ entry, ...props }: MenuProps & { entry: Listed }): ReactNode {
  const { t } = useTranslation();
  const { groups, edits, show } = props;
  const { kind } = entry;
  const { id, sectionId, freePreview } = entry.item;
  const { title } = describeEntry(entry, useFormat());
  const { up, down, duplicate, remove } = useSharedActions({ kind, id, title }, props);
  const hasElsewhere = groups.length > 1 || kind === 'material';

  return (
    <ActionMenu
      title={title}
      onClose={() => show(null)}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => router.push(editorOf(entry)),
        },
        kind === 'assessment' && {
          icon: 'people-outline',
          label: t('syllabus.menu.roster'),
          onPress: () => router.push(`/assessments/${id}/roster`),
        },
        kind === 'session' && {
          icon: 'attach-outline',
          label: t('syllabus.menu.attach'),
          onPress: () =>
            show({
              name: 'add',
              title: t('syllabus.add.to', { title }),
              place: { sectionId, sessionId: id },
            }),
        },
        up,
        down,
        hasElsewhere && {
          icon: 'arrow-forward-outline',
          label: t('syllabus.menu.moveTo'),
          onPress: () => show({ name: 'moveItem', entry }),
        },
        duplicate,
        canBePreviewed(entry) && {
          icon: freePreview ? 'eye-off-outline' : 'eye-outline',
          label: t(freePreview ? 'syllabus.menu.previewOff' : 'syllabus.menu.previewOn'),
          detail: freePreview ? undefined : t('syllabus.menu.previewOnDetail'),
          onPress: () => edits.setFreePreview(id, !freePreview),
        },
        remove,
      ]}
    />
  );
}
