import type { ComponentType } from 'react';

import type { BarcodeRead } from '../domain/kosher/readConfirmation';

export interface BarcodeCameraViewProps {
  /** False stops the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the barcodes of one frame. */
  onRead: (reads: BarcodeRead[]) => void;
  onError: (error: Error) => void;
}

export interface BarcodeCamera {
  /** Resolves to null on a phone without a back camera. */
  findDevice(): Promise<{ hasTorch: boolean } | null>;
  /** Fills its parent. Render it only while the camera permission is granted. */
  View: ComponentType<BarcodeCameraViewProps>;
}
