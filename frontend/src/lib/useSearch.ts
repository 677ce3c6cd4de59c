import { useState } from 'react';
import { useDebounced } from './useDebounced';

export interface Search {
  typed: string;
  setTyped(typed: string): void;
  /** What to ask the server for, once the typing has paused. */
  term: string | undefined;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, term: useDebounced(typed.trim()) || undefined };
}
