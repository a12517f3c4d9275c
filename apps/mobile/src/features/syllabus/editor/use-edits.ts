import { MAX_TITLE } from '@lectern/core/contract/syllabus';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useToast } from '@/ui/overlay-provider';
import type { Subject } from '../drag/drop-slots';

export interface Edits {
  duplicate: (subject: Subject) => void;
  remove: (subject: Subject) => void;
  setFreePreview: (id: string, freePreview: boolean) => void;
}

function callsFor({ kind }: Subject) {
  const { syllabus, copies } = api;
  return kind === 'section'
    ? {
        duplicate: copies.duplicateSection,
        remove: syllabus.removeSection,
        restore: syllabus.restoreSection,
      }
    : {
        duplicate: copies.duplicateItem,
        remove: syllabus.removeItem,
        restore: syllabus.restoreItem,
      };
}

/** What a menu does to an item or a section. Deleting asks nothing, because it can be undone. */
export function useEdits(): Edits {
  const { t } = useTranslation();
  const toast = useToast();

  function titleOfCopy(title: string): string {
    const room = MAX_TITLE - t('syllabus.copyOf', { title: '' }).length;
    return t('syllabus.copyOf', { title: title.slice(0, room) });
  }

  const duplicate = useAction(
    (subject: Subject) =>
      callsFor(subject).duplicate({ id: subject.id, title: titleOfCopy(subject.title) }),
    { confirmation: t('syllabus.duplicated') },
  );
  const restore = useAction((subject: Subject) => callsFor(subject).restore({ id: subject.id }), {
    confirmation: t('syllabus.restored'),
  });
  const remove = useAction(async (subject: Subject) => {
    await callsFor(subject).remove({ id: subject.id });
    toast(t('syllabus.deleted', { title: subject.title }), {
      action: { label: t('common.undo'), onPress: () => void restore.run(subject) },
    });
  });
  const update = useAction(api.syllabus.updateItem);

  return {
    duplicate: (subject) => void duplicate.run(subject),
    remove: (subject) => void remove.run(subject),
    setFreePreview: (id, freePreview) => void update.run({ id, freePreview }),
  };
}
