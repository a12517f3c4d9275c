import type { PreviewAudience } from '@lectern/core/contract/courses';
import { createContext } from 'react';

/** Whose view staff are trying out. It stays with them from the course into its items. */
export const PreviewedAs = createContext<PreviewAudience | undefined>(undefined);
