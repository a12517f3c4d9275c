import type { Section } from '@lectern/core/contract/syllabus';
import type { Place } from '@/features/materials/use-add-material';
import type { Listed } from '../describe-entry';

/** The one menu or form that lies over the syllabus. Rows hold none of their own. */
export type OpenSheet =
  | { name: 'add'; place: Place; title: string }
  | { name: 'itemMenu' | 'moveItem'; entry: Listed }
  | { name: 'sectionMenu'; section: Section }
  | { name: 'sectionForm'; section?: Section };

export type ShowSheet = (sheet: OpenSheet | null) => void;
