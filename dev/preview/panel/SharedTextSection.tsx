import { useCallback } from 'react';

import type { PreviewServices } from '../createPreviewServices';
import { usePolledValue } from './usePolledValue';

export function SharedTextSection({ services }: { services: PreviewServices }) {
  const texts = usePolledValue(
    useCallback(
      async () => ({
        copied: services.clipboard.text,
        shared: services.sharing.sharedTexts.at(-1),
      }),
      [services],
    ),
  );
  return (
    <section>
      <h2>Clipboard and share sheet</h2>
      <ul>
        <li>Copied: {texts?.copied || 'nothing'}</li>
        <li>Shared: {texts?.shared ?? 'nothing'}</li>
      </ul>
    </section>
  );
}
