export const FILE_FORMATS = ['pdf', 'xlsx'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const MIME_TYPES: Record<FileFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A PDF of this many rows has about 1,200 pages. A worksheet ends soon after its million. */
export const MAX_ROWS: Record<FileFormat, number> = { pdf: 50_000, xlsx: 1_048_575 };
