import { previewAudiences } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { ChipGroup } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CourseBody } from './course-body';

export function PreviewScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [audience, showAs] = useTabParam(previewAudiences);
  const query = useApiQuery(api.courses.preview, { id, as: audience });
  return (
    <Screen
      title={t('courses.preview.title')}
      subtitle={t(`courses.preview.notes.${audience}`)}
      back={`/courses/${id}/edit`}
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
          <>
            <Text variant="title" level={2}>
              {course.title}
            </Text>
            <CourseBody course={course} asEnrolled={audience === 'participant'} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
