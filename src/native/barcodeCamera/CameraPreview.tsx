import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
  useCameraDevice,
} from 'react-native-vision-camera';

import type { BarcodeCameraViewProps } from '../../services/barcodeCamera';

interface CameraPreviewProps extends Omit<BarcodeCameraViewProps, 'onRead'> {
  output: CameraOutput;
}

export function CameraPreview({ output, isActive, isTorchOn, onError }: CameraPreviewProps) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const camera = useRef<CameraRef>(null);
  const canSetTorch = device?.hasTorch && isActive && isRunning;

  // The `torchMode` prop reports a failure to `onError`, which ends the scan. Android rejects a
  // request that a newer one supersedes, and iOS refuses while the phone is hot.
  useEffect(() => {
    if (canSetTorch) {
      camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
