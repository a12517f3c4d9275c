import { assessmentKinds } from '@lectern/core/contract/assessments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place, useAddMaterial } from '@/features/materials/use-add-material';
import { hasSeparateGallery } from '@/platform/uploads';
import { ActionMenu, type MenuAction } from '@/ui/action-menu';
import { assessmentIcons } from '../describe-entry';

interface Props {
  courseId: string;
  title: string;
  place: Place;
  materials: ReturnType<typeof useAddMaterial>;
  onClose: () => void;
}

/** Everything that a section can hold. A session takes materials only. */
export function AddMenu({ courseId, place, materials, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const params = { id: courseId, ...(place.sectionId && { sectionId: place.sectionId }) };

  const sessions: MenuAction[] = [
    {
      icon: 'videocam-outline',
      label: t('syllabus.add.sessionKind'),
      detail: t('syllabus.add.sessionDetail'),
      onPress: () => router.push({ pathname: '/courses/[id]/sessions/new', params }),
    },
    {
      icon: 'repeat-outline',
      label: t('syllabus.add.series'),
      detail: t('syllabus.add.seriesDetail'),
      onPress: () => router.push(`/courses/${courseId}/series`),
    },
  ];
  const content: (MenuAction | false)[] = [
    {
      icon: 'cloud-upload-outline',
      label: t('syllabus.add.files'),
      detail: t('syllabus.add.filesDetail'),
      onPress: () => materials.addFiles(place),
    },
    hasSeparateGallery && {
      icon: 'images-outline',
      label: t('assets.fromGallery'),
      onPress: () => materials.addVideos(place),
    },
    {
      icon: 'link-outline',
      label: t('syllabus.add.link'),
      onPress: () => materials.addLink(place),
    },
    {
      icon: 'reader-outline',
      label: t('syllabus.add.page'),
      onPress: () => materials.addPage(place),
    },
  ];
  const work = assessmentKinds.map((kind) => ({
    icon: assessmentIcons[kind],
    label: t(`syllabus.kinds.${kind}`),
    onPress: () =>
      router.push({ pathname: '/courses/[id]/assessments/new', params: { ...params, kind } }),
  }));

  return (
    <ActionMenu
      {...sheet}
      actions={place.sessionId ? content : [...sessions, ...content, ...work]}
    />
  );
}
