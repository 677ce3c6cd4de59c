import { useRoute } from 'expo-router/react-navigation';

/** What a screen's address holds. `useLocalSearchParams` decodes it twice, which turns the id "a%20b" into "a b". */
export function useScreenParams(): Partial<Record<string, string>> {
  return useRoute().params ?? {};
}

/** The `[id]` in a screen's address. */
export function useRecordId(): string {
  return useScreenParams().id ?? '';
}
