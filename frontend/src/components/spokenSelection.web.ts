/** Paper's Chip gives its state in a prop that react-native-web ignores. */
export function spokenSelection(label: string, selected: boolean): { accessibilityLabel?: string } {
  return selected ? { accessibilityLabel: `${label}, selected` } : {};
}
