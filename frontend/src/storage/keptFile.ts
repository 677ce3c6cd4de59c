/** A downloaded file, which lasts until sign-out. */
export interface KeptFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type FileDetails = Omit<KeptFile, 'uri'>;
