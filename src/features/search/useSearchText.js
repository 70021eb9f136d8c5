import { useState } from 'react';
import { limits } from '../../constants';
import { countCharacters } from '../../utils';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 300;

const parseQueryText = text => {
  const queryText = text.trim().replace(/\s+/g, ' ');
  return countCharacters(queryText) >= limits.searchQuery.minLength
    ? queryText
    : null;
};

/**
 * `text` is what the field shows. `queryText` follows it after a pause in typing, and is null
 * while the text is too short. `submitText` skips the pause and returns the new `queryText`.
 */
export const useSearchText = () => {
  const [{ text, isSubmitted }, setInput] = useState({
    text: '',
    isSubmitted: false,
  });
  const typedQuery = parseQueryText(text);
  const debouncedQuery = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS);

  return {
    text,
    queryText: isSubmitted || !typedQuery ? typedQuery : debouncedQuery,
    changeText: newText => setInput({ text: newText, isSubmitted: false }),
    submitText: newText => {
      setInput({ text: newText, isSubmitted: true });
      return parseQueryText(newText);
    },
  };
};
