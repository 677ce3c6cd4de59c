export const IMPORT_IDS = {
  pick: 'import-pick',
  question: 'import-question',
  problem: 'import-problem',
  total: 'import-total',
  count: 'import-count',
  confirm: 'import-confirm',
  column: (field: string) => `import-column-${field}`,
  outcome: 'import-outcome',
  past: 'import-past',
  undo: 'import-undo',
  undoConfirm: 'import-undo-confirm',
};
