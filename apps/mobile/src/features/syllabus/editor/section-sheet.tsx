import { sectionFields, type Section } from '@lectern/core/contract/syllabus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { TextField } from '@/ui/text-field';

interface Props {
  course: { id: string; sections: Section[] };
  /** Without one, a section is added. */
  section?: Section;
  onSaved: (section: Section) => void;
  onClose: () => void;
}

export function SectionSheet({ course, section, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: sectionFields,
    defaultValues: {
      title: section?.title ?? t('syllabus.section.week', { number: course.sections.length + 1 }),
      releaseAt: section?.releaseAt ?? null,
    },
    submit: (values) =>
      section
        ? api.syllabus.updateSection({ id: section.id, ...values })
        : api.syllabus.createSection({ id: course.id, ...values }),
    onSuccess(saved) {
      onSaved(saved);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(section ? 'syllabus.section.editTitle' : 'syllabus.section.newTitle')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('syllabus.section.title')}
        onSubmitEditing={form.submit}
      />
      <InstantField
        nullable
        control={form.control}
        name="releaseAt"
        label={t('syllabus.section.release')}
        timeLabel={t('syllabus.section.releaseTime')}
        hint={t('syllabus.section.releaseHint')}
        defaultTime="08:00"
      />
    </FormSheet>
  );
}
