import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput, useCameraDevice } from 'react-native-vision-camera';

import type { BarcodeCameraViewProps } from '../../services/barcodeCamera';

interface CameraPreviewProps extends Omit<BarcodeCameraViewProps, 'onRead'> {
  output: CameraOutput;
}

export function CameraPreview({ output, isActive, isTorchOn, onError }: CameraPreviewProps) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  if (!device) {
    return null;
  }

  // Setting the torch mode fails on a stopped camera and on one without a torch.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
