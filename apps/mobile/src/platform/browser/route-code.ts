import type { ComponentType } from 'react';
import { lazyCode } from '../lazy-code';

const routeFiles = require.context('../../../app', true, /\.tsx$/, 'lazy');

/** The code of each route, by its file's name. */
export const routeCode = new Map(
  routeFiles
    .keys()
    .map((file) => [file, lazyCode(() => routeFiles<Promise<{ default: ComponentType }>>(file))]),
);
