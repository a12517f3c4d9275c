import type { ComponentType } from 'react';
import { DetailsTab } from './details-tab';
import { PriceTab } from './price-tab';
import { RulesTab } from './rules-tab';
import { SyllabusTab } from './syllabus-tab';
import type { TabProps } from './tab-props';
import type { CourseValues, PartName } from './use-course-form';

export const tabNames = ['syllabus', 'details', 'price', 'rules'] as const;
type TabName = (typeof tabNames)[number];

export const editorTabs: Record<TabName, ComponentType<TabProps>> = {
  syllabus: SyllabusTab,
  details: DetailsTab,
  price: PriceTab,
  rules: RulesTab,
};

/** Somewhere in the editor to which a notice can lead. */
export type Place = PartName | 'syllabus';

/** A tab, and the box that takes the focus there. */
export interface Spot {
  tab: TabName;
  focus?: keyof CourseValues;
}

export const places: Record<Place, Spot> = {
  syllabus: { tab: 'syllabus' },
  title: { tab: 'details', focus: 'title' },
  mode: { tab: 'details' },
  cover: { tab: 'details' },
  trainers: { tab: 'details' },
  description: { tab: 'details', focus: 'description' },
  outcomes: { tab: 'details', focus: 'outcomes' },
  price: { tab: 'price', focus: 'price' },
  capacity: { tab: 'price', focus: 'capacity' },
  salesClose: { tab: 'price' },
  completionRule: { tab: 'rules' },
  certificateTemplate: { tab: 'rules' },
};
