import { useRoute } from 'expo-router/react-navigation';

/** The `[id]` in a screen's address. `useLocalSearchParams` decodes it twice, which turns the id "a%20b" into "a b". */
export function useRecordId(): string {
  return (useRoute().params as { id: string }).id;
}
