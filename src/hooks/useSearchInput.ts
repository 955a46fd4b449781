import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

export interface SearchInput {
  text: string;
  /** `text`, trimmed, once typing has paused. Query with this value. */
  debouncedText: string;
  setText(text: string): void;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {text, debouncedText, setText};
}
