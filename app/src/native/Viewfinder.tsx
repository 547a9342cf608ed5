import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from './contracts';
import { uprightPhoto } from './uprightPhoto';

export function Viewfinder({ ref, facing, active, onStatus }: ViewfinderProps): ReactElement {
  // iOS would otherwise write HEIC.
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return uprightPhoto(`file://${filePath}`);
    },
  }));

  // The library drops its listeners before it stops.
  useEffect(() => () => onStatus('waiting'), [onStatus]);

  return (
    <Camera
      device={facing}
      isActive={active}
      outputs={[output]}
      // The photo's shape decides the sensor's format, so that both show the same square.
      constraints={[{ resolutionBias: output }]}
      resizeMode="cover"
      // Android's faster surface may ignore the square's clipping.
      implementationMode="compatible"
      onStarted={() => onStatus('live')}
      onStopped={() => onStatus('waiting')}
      onError={() => onStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
