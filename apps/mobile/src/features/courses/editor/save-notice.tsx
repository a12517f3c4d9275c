import type { StaffCourse } from '@lectern/core/contract/courses';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/platform/autosave/edits';
import { useFormat } from '@/platform/format';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { pricing } from '../course-form';
import { priceLabel } from '../labels';
import { Conflict } from './conflict';
import type { CourseForm, PartName } from './use-course-form';

interface Props {
  course: StaffCourse;
  editor: CourseForm;
  onShow: (part: PartName) => void;
}

/** Says why something is not saved, one thing at a time, with the way out. */
export function SaveNotice({ course, editor, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const [comparing, setComparing] = useState<PartName>();
  const [first] = editor.held;
  if (!first)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('autosave.offline')} />;

  const { part, reason, failure } = first;
  const label = t(`courses.fields.${part}`);
  const discard = (
    <Button
      compact
      variant="secondary"
      label={t('autosave.discard')}
      onPress={() => editor.discard(part)}
    />
  );

  switch (reason) {
    case 'conflict':
      return (
        <>
          <Notice
            icon="git-compare-outline"
            message={t('autosave.conflict', { label })}
            detail={t('autosave.compare')}
            onPress={() => setComparing(part)}
          />
          {comparing === part && (
            <Conflict
              course={course}
              editor={editor}
              part={part}
              onClose={() => setComparing(undefined)}
            />
          )}
        </>
      );
    case 'invalid':
      return (
        <Notice
          tone="bad"
          message={t('autosave.invalid', { label })}
          onPress={() => onShow(part)}
        />
      );
    case 'unconfirmed':
      return <PriceChange course={course} editor={editor} discard={discard} />;
    case 'failed':
      return (
        <Notice tone="bad" message={t('autosave.failed', { label })} detail={failureText(failure)}>
          <Inline wrap>
            {discard}
            <Button compact label={t('common.retry')} onPress={() => void editor.flush()} />
          </Inline>
        </Notice>
      );
  }
}

function PriceChange({
  course,
  editor,
  discard,
}: Omit<Props, 'onShow'> & { discard: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = pricing.safeParse(useWatch({ control: editor.form.control })).data;
  const price = priceLabel({ ...course, ...typed }, format);
  return (
    <Notice message={t('courses.editor.priceWaits', { price: priceLabel(course, format) })}>
      <Inline wrap>
        {discard}
        <Button
          compact
          label={t('courses.editor.changePrice', { price })}
          onPress={() => editor.confirm('price')}
        />
      </Inline>
    </Notice>
  );
}
