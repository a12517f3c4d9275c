export type { LocalFile } from './local-file';
export { pickImage } from './pick-image';
export { uploadFile } from './upload-file';
