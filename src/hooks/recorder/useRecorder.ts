import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getSession } from '../../services/account/session';
import type { AppServices } from '../../services/appServices';
import { memoizeByOwner } from '../../services/memoizeByOwner';
import { Recorder } from '../../services/recorder/recorder';

const getRecorder = memoizeByOwner((services: AppServices) => {
  const { api, store } = getSession(services);
  return new Recorder(services, api, store);
});

export function useRecorder(): Recorder {
  return getRecorder(useServices());
}

/** Runs the processing queue. Call it once, in a component that is mounted while signed in. */
export function useRecorderLifecycle(): void {
  const recorder = useRecorder();
  useEffect(() => recorder.start(), [recorder]);
}
