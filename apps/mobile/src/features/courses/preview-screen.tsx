import { previewAudiences, type ParticipantCourse } from '@lectern/core/contract/courses';
import { offerOf } from '@lectern/core/rules/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewedAs } from '@/features/progress/previewed-as';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseBody } from './course-body';

export function PreviewScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [audience, showAs] = useTabParam(previewAudiences);
  const query = useApiQuery(api.courses.preview, { id, as: audience });
  const isWide = useIsWide();
  const offer = audience === 'visitor' && query.data && <ShownOffer course={query.data} />;
  return (
    <Screen
      title={t('courses.preview.title')}
      subtitle={t(`courses.preview.notes.${audience}`)}
      back={`/courses/${id}/edit`}
      footer={!isWide && offer}
      toolbar={
        <ChipGroup
          tabs
          label={t('courses.preview.audience')}
          options={previewAudiences.map((value) => ({
            value,
            label: t(`courses.preview.${value}`),
          }))}
          value={audience}
          onChange={showAs}
        />
      }
    >
      <QueryView query={query}>
        {(course) => (
          <PreviewedAs value={audience}>
            <Text variant="title" level={2}>
              {course.title}
            </Text>
            <CourseBody course={course} actions={offer} />
          </PreviewedAs>
        )}
      </QueryView>
    </Screen>
  );
}

/** The button that a visitor gets once the course is published. Here it does nothing. */
function ShownOffer({ course }: { course: ParticipantCourse }): ReactNode {
  const { t } = useTranslation();
  const offer = offerOf({ ...course, status: 'published' }, serverNow());
  if (offer === 'enrolled') return null;
  return <Button disabled label={t(`enrollments.offer.${offer}`)} onPress={() => undefined} />;
}
