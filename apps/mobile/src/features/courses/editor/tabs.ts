import type { ComponentType } from 'react';
import type { CourseValues } from '../course-form';
import { DetailsTab } from './details-tab';
import { PriceTab } from './price-tab';
import { RulesTab } from './rules-tab';
import { SyllabusTab } from './syllabus-tab';
import type { TabProps } from './tab-props';

interface EditorTab {
  Body: ComponentType<TabProps>;
  /** The form's fields that it shows, so that an error can point to it from another tab. */
  fields: (keyof CourseValues)[];
}

export const tabNames = ['syllabus', 'details', 'price', 'rules'] as const;

export const editorTabs: Record<(typeof tabNames)[number], EditorTab> = {
  syllabus: { Body: SyllabusTab, fields: [] },
  details: { Body: DetailsTab, fields: ['title', 'mode', 'description'] },
  price: { Body: PriceTab, fields: ['price', 'currency', 'capacity'] },
  rules: { Body: RulesTab, fields: ['completionRule'] },
};
