import {useEffect, useState} from 'react';

/** The value once it has stopped changing, so that typing or sliding asks the server once. */
export function useSettled<Value extends string | number>(
  value: Value,
  afterMs: number,
): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}
