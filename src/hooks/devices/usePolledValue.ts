import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Calls a memoized `readValue` once a second, while the screen is focused. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  const isFocused = useIsFocused();
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timer = setInterval(() => setValue(readValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, readValue]);
  return value;
}
