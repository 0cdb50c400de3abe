import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `handle` with the earlier value whenever `value` changes, but not on the first render. */
export function useOnChange<Value>(value: Value, handle: (before: Value) => void): void {
  const last = useRef(value);
  const onChange = useEffectEvent(handle);

  useEffect(() => {
    const before = last.current;
    last.current = value;
    if (before !== value) onChange(before);
  }, [value]);
}
