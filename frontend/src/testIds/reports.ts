export const REPORT_IDS = {
  type: (type: string) => `report-type-${type}`,
  format: (format: string) => `report-format-${format}`,
  range: 'report-range',
  allUsers: 'report-user-all',
  generate: 'report-generate',
  progress: 'report-progress',
  failure: 'report-failure',
  open: 'report-open',
  share: 'report-share',
  viewer: 'file-viewer',
};
