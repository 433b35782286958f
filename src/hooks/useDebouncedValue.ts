import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 150;

/** Follows `value`, which must keep its identity between renders, once it has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
