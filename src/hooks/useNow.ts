import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { MINUTE_MS } from '../domain/calendar/instant';

/** Returns epoch milliseconds, updated at each minute boundary and on foreground. */
export function useNow(): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleUpdate = () => {
      timer = setTimeout(updateNow, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    };
    const updateNow = () => {
      clearTimeout(timer);
      setNow(clock.getNow());
      scheduleUpdate();
    };

    scheduleUpdate();
    const unsubscribe = lifecycle.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return now;
}
