import { courseModes } from '@lectern/core/contract/courses';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';
import { CourseFilter, NoMatches } from './course-filter';
import { CourseListScreen } from './course-list-screen';
import { modeOptions } from './labels';

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const { search, mode: asked } = useLocalSearchParams<{ search?: string; mode?: string }>();
  const mode = courseModes.find((each) => each === asked);
  return (
    <CourseListScreen
      title={t('navigation.catalogue')}
      filter={{ search, mode }}
      toolbar={<CourseFilter search={search} by="mode" chosen={mode} options={modeOptions()} />}
      empty={
        search || mode ? (
          <NoMatches by="mode" />
        ) : (
          <EmptyState
            icon="library-outline"
            title={t('courses.list.empty')}
            message={t('courses.list.emptyCatalogue')}
          />
        )
      }
    />
  );
}
