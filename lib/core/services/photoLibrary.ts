import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** A copy in the cache. `exifDateTime` is the capture time, as '2026:06:12 07:41:09'. */
export type PickedImage = { uri: string; exifDateTime?: string };

export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. Resolves to no images on cancel. */
  pickImages(): Promise<PickedImage[]>;
}

const MAX_SELECTION_COUNT = 20;

export const devicePhotoLibrary: PhotoLibrary = {
  async pickImages() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
      exif: true,
      // Copies the original file without decoding it; the import re-encodes it.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, exif }) => ({ uri, exifDateTime: exif?.DateTimeOriginal }));
  },
};
