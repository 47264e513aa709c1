import type { PreviewServices } from './createPreviewServices';
import type { DeviceState } from './deviceState';

declare global {
  interface Window {
    /** Gives end-to-end tests the controls that the panel has. */
    preview: {
      services: PreviewServices;
      applyFontScale(fontScale: number): void;
      updateDeviceState(update: Partial<DeviceState>): void;
    };
  }
}
