import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { Session } from '../../services/account/session';
import { Recorder } from '../../services/recorder/recorder';

const recordersBySession = new WeakMap<Session, Recorder>();

export function useRecorder(): Recorder {
  const services = useServices();
  const session = useSession();
  const recorder =
    recordersBySession.get(session) ?? new Recorder(services, session.api, session.store);
  recordersBySession.set(session, recorder);
  return recorder;
}

/** Runs the processing queue. Call it once, in a component that is mounted while signed in. */
export function useRecorderLifecycle(): void {
  const recorder = useRecorder();
  useEffect(() => recorder.start(), [recorder]);
}
