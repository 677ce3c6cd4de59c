/** On a phone, Paper's Chip tells screen readers itself that it is selected. */
export function spokenSelection(_label: string, _selected: boolean): { accessibilityLabel?: string } {
  return {};
}
