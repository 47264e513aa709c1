import { useEffect, useRef } from 'react';
import type { ModalProps } from 'react-native';

/** Calls `onDismiss` as iOS does; the Jest preset's Modal mock never calls it. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  });
  return visible ? children : null;
}
