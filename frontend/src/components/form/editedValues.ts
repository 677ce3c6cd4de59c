/** Only what the user changed, so that a save does not undo what someone else has changed meanwhile. */
export function editedValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const edited = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(edited) as Partial<Values>;
}
