import { useEffect, useState } from 'react';
import { limits } from '../../constants';

const DEBOUNCE_DELAY_MS = 300;

const toQueryText = text => {
  const queryText = text.trim().replace(/\s+/g, ' ');
  return [...queryText].length >= limits.searchQuery.minLength
    ? queryText
    : null;
};

/**
 * `text` is what the field shows. `queryText` follows it after a pause in typing, and is null
 * while the text is too short. `submitText` skips the pause and returns the new `queryText`.
 */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const [queryText, setQueryText] = useState(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setQueryText(toQueryText(text)),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  const changeText = newText => {
    setText(newText);
    if (toQueryText(newText) === null) {
      setQueryText(null);
    }
  };

  const submitText = newText => {
    setText(newText);
    setQueryText(toQueryText(newText));
    return toQueryText(newText);
  };

  return { text, queryText, changeText, submitText };
};
