import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { ApiError } from '../../services/api/apiError';
import { useRecorder } from './useRecorder';

export type DictationStep =
  | { name: 'listening' | 'transcribing' | 'denied' | 'unavailable' }
  | { name: 'failed'; error: unknown };

/** Sending the same audio again cannot help after these errors. */
const AUDIO_ERROR_CODES = ['empty_audio', 'invalid_audio', 'no_speech'];

function isResendable(error: unknown): boolean {
  return error instanceof ApiError && !AUDIO_ERROR_CODES.includes(error.code ?? '');
}

/** Records a question and passes its transcript to `onText`. */
export function useDictation(onText: (text: string) => void) {
  const { permissions } = useServices();
  const { dictation } = useRecorder();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<DictationStep>({ name: 'listening' });
  const activeController = useRef<AbortController>(undefined);
  const latestOnText = useRef(onText);

  useEffect(() => {
    latestOnText.current = onText;
  });
  useEffect(() => () => activeController.current?.abort(), []);

  /** Ends the capture or the request, and deletes the audio. */
  function close() {
    activeController.current?.abort();
    activeController.current = undefined;
    setIsOpen(false);
  }

  async function open() {
    const permission = await permissions.requestAccess('microphone');
    if (activeController.current) {
      return;
    }
    const controller = new AbortController();
    controller.signal.addEventListener('abort', () => {
      dictation.stop();
      void dictation.deleteAudio();
    });
    activeController.current = controller;
    setIsOpen(true);
    if (permission === 'granted') {
      await run({ reusesAudio: false });
    } else {
      setStep({ name: permission === 'unavailable' ? 'unavailable' : 'denied' });
    }
  }

  async function run({ reusesAudio }: { reusesAudio: boolean }) {
    const signal = activeController.current?.signal;
    if (!signal) {
      return;
    }
    try {
      if (!reusesAudio) {
        setStep({ name: 'listening' });
        await dictation.record();
      }
      if (signal.aborted) {
        // The recorder may have created the file after the abort.
        await dictation.deleteAudio();
        return;
      }
      setStep({ name: 'transcribing' });
      const text = await dictation.transcribe(signal);
      if (!signal.aborted) {
        latestOnText.current(text);
        close();
      }
    } catch (error) {
      if (!signal.aborted) {
        setStep({ name: 'failed', error });
      }
    }
  }

  return {
    isOpen,
    step,
    open,
    close,
    finish: () => dictation.stop(),
    retry: () => run({ reusesAudio: step.name === 'failed' && isResendable(step.error) }),
  };
}
