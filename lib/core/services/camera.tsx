import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export type ViewfinderHandle = {
  /** Resolves to the URI of a file in the cache, cropped to the viewfinder and never mirrored. */
  takePicture(): Promise<string>;
};

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(): void;
};

export interface PhotoCamera {
  /** Prompts the first time. Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. The front camera's preview is mirrored. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function DeviceViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePicture requires a mounted CameraView');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: PhotoCamera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: DeviceViewfinder,
};
