import type { CourseSummary } from '@lectern/core/contract/courses';
import { isStaff } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ShareSheet } from './share-sheet';

interface Props {
  course: Pick<CourseSummary, 'id' | 'title' | 'status'>;
  /** A round button for a header. Otherwise it takes the free width of an `Inline`. */
  iconOnly?: boolean;
}

/** Draws nothing for a participant, or for a course that is not published. */
export function ShareButton({ course, iconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe().member;
  const [isOpen, setIsOpen] = useState(false);
  if (course.status !== 'published' || !isStaff(role)) return null;

  const button = {
    icon: 'share-social-outline',
    label: t('storefront.share'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {iconOnly ? <IconButton {...button} /> : <Button {...button} grow />}
      {isOpen && <ShareSheet course={course} onClose={() => setIsOpen(false)} />}
    </>
  );
}
