import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1_500;

/** Returns the latest result of `loadValue`, which must keep its identity between renders. */
export function usePolledValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    const timer = setInterval(
      () => loadValue().then(setValue, () => setValue(undefined)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [loadValue]);

  return value;
}
