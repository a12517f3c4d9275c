/** A file on this device. On the web, `uri` is a blob or data address. */
export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
}
