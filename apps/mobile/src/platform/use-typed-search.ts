import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 250;
const LONGEST_SEARCH = 100;

interface TypedSearch {
  /** For a `SearchInput`. */
  input: { value: string; onChange: (typed: string) => void };
  /** What to ask the server for, once the typing has paused. */
  search: string;
}

export function useTypedSearch(): TypedSearch {
  const [value, onChange] = useState('');
  const [search] = useDebounce(value.trim().slice(0, LONGEST_SEARCH), TYPING_PAUSE_MS);
  return { input: { value, onChange }, search };
}
