export interface FileDetails {
  name: string;
  mimeType: string;
}

/** A downloaded file, which lasts until sign-out. */
export interface KeptFile extends FileDetails {
  uri: string;
  /** On Android, the address at which another app can be allowed to read it. */
  contentUri?: string;
  /** In a browser, its contents. */
  blob?: Blob;
}
