import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The value as it was when it last stood still. Reads keyed by it cannot be overtaken by a slower, older answer. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  const [settle] = useState(() => debounce(setSettled, TYPING_PAUSE_MS));
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
}
