import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Exchange } from '../../services/chat/chatTypes';

/** Tells screen readers when the answer that was arriving in `exchange` is complete. */
export function useAnswerAnnouncement(exchange: Exchange | undefined): void {
  const { t } = useTranslation('ask');
  const isSending = exchange?.attempt?.status === 'sending';
  const isComplete = exchange?.answer?.status === 'sent';
  const wasSending = useRef(false);

  useEffect(() => {
    if (wasSending.current && isComplete) {
      AccessibilityInfo.announceForAccessibility(t('answer.complete'));
    }
    wasSending.current = isSending;
  }, [isSending, isComplete, t]);
}
