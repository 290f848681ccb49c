import { format, subDays } from 'date-fns';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { PhotoCamera, ViewfinderProps } from '@/lib/core/services/camera';
import type { PhotoLibrary } from '@/lib/core/services/photoLibrary';

import type { StandInOptions } from './options';
import { drawSamplePicture } from './samplePicture';

const SAMPLE_INTERVAL_DAYS = 28;
const CAMERA_PICTURE_URI = drawSamplePicture(0, 101);

/** Picks `libraryPhotos` samples, four weeks apart up to yesterday, and adds them to `cachedUris`. */
export function createStandInLibrary(
  { clock, controls }: StandInOptions,
  cachedUris: Set<string>,
): PhotoLibrary {
  return {
    async pickImages() {
      const control = controls.get('libraryPhotos') ?? '1';
      if (control === 'error') throw new Error('Injected picker failure');
      const count = Number(control);
      return Array.from({ length: count }, (_value, index) => {
        const uri = drawSamplePicture((index + 1) / (count + 1), index);
        const captureTime = subDays(clock.now(), 1 + index * SAMPLE_INTERVAL_DAYS);
        cachedUris.add(uri);
        return { uri, exifDateTime: format(captureTime, 'yyyy:MM:dd HH:mm:ss') };
      });
    },
  };
}

/** Shows a fixed scene, and adds each picture to `cachedUris`. The `camera` control injects faults. */
export function createStandInCamera(
  { controls }: StandInOptions,
  cachedUris: Set<string>,
): PhotoCamera {
  const scenario = controls.get('camera');

  function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
    const startSession = useEffectEvent(() => (scenario === 'unavailable' ? onError() : onReady()));
    useEffect(() => startSession(), []);
    useImperativeHandle(ref, () => ({
      async takePicture() {
        if (scenario === 'error') throw new Error('Injected capture failure');
        cachedUris.add(CAMERA_PICTURE_URI);
        return CAMERA_PICTURE_URI;
      },
    }));
    const transform = [{ scaleX: facing === 'front' ? -1.08 : 1.08 }, { scaleY: 1.08 }];
    return (
      <Image
        testID="viewfinder"
        source={{ uri: CAMERA_PICTURE_URI }}
        style={[StyleSheet.absoluteFill, { transform }]}
      />
    );
  }

  return { requestPermission: async () => scenario !== 'denied', Viewfinder };
}
