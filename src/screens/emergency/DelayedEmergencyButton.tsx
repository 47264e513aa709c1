import { useEffect, useState } from 'react';

import { EmergencyButton } from './EmergencyButton';

const DELAY_MS = 3_000;

/** For a request without a response, which would otherwise fail only at its 30 s timeout. */
export function DelayedEmergencyButton() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible && <EmergencyButton />;
}
