export type { LocalFile } from './local-file';
export { pickDocuments } from './pick-documents';
export { pickImage, pickPhotos } from './pick-image';
export { hasSeparateGallery, pickVideos } from './pick-videos';
export type { Upload } from './queue';
export { uploadFile } from './upload-file';
export { useUploads, type Uploads } from './use-uploads';
