/** A file on this device. On the web, `uri` is a blob or data address. */
export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
  /** Unknown for a picture that has just been shrunk, and so is small. */
  sizeBytes?: number;
  /** On the web, the file itself, which is read a chunk at a time. */
  blob?: Blob;
}
