import { resolve } from 'node:path';

/** True in the build, where every module has become a JavaScript file directly under dist/. */
export const isBundled: boolean = !import.meta.filename.endsWith('.ts');

/** The apps/server folder. */
export const serverRoot: string = resolve(import.meta.dirname, isBundled ? '..' : '../..');
