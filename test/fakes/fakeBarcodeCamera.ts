import { useEffect } from 'react';

import type { BarcodeRead } from '../../src/domain/kosher/readConfirmation';
import type { BarcodeCamera, BarcodeCameraViewProps } from '../../src/services/barcodeCamera';

export class FakeBarcodeCamera implements BarcodeCamera {
  device: { hasTorch: boolean } | null = { hasTorch: true };
  /** The props of the mounted view. */
  viewProps: BarcodeCameraViewProps | null = null;

  readonly findDevice = async () => this.device;

  readonly View: BarcodeCamera['View'] = createView(this);

  /** Shows a barcode to the camera for `frameCount` frames. A stopped camera reads nothing. */
  showBarcode(value: string, symbology: BarcodeRead['symbology'] = 'ean-13', frameCount = 2): void {
    for (let frameIndex = 0; frameIndex < frameCount && this.viewProps?.isActive; frameIndex++) {
      this.viewProps.onRead([{ value, symbology }]);
    }
  }
}

function createView(camera: FakeBarcodeCamera) {
  return function FakeCameraView(props: BarcodeCameraViewProps) {
    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    }, [props]);
    return null;
  };
}
