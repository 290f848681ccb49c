import { useState } from 'react';

import { useToast } from '@/components/ui/toast';
import { parseCaptureDate } from '@/lib/core/photos/photoDates';
import { addPhoto } from '@/lib/core/photos/photoStorage';
import { useServices } from '@/lib/core/services/context';
import type { PickedImage } from '@/lib/core/services/photoLibrary';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';

import { usePhotoStorage } from './photoHooks';

type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'adding'; position: number; count: number }
  | { status: 'failed'; title: string; message: string };

export type LibraryImport = ReturnType<typeof useLibraryImport>;

/** Adds the images that the user picks, each on its capture date. One failure stops no other. */
export function useLibraryImport() {
  const { photoLibrary, photoFiles, crashReporter, haptics } = useServices();
  const storage = usePhotoStorage();
  const today = useToday();
  const showToast = useToast();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const reportError = (error: unknown) => crashReporter.reportError('photos.import', error);

  const addImages = async (images: readonly PickedImage[]): Promise<ImportState> => {
    let failedCount = 0;
    for (const [index, { uri, exifDateTime }] of images.entries()) {
      setState({ status: 'adding', position: index + 1, count: images.length });
      try {
        await addPhoto(storage, uri, parseCaptureDate(exifDateTime, today));
      } catch (error) {
        reportError(error);
        failedCount += 1;
      }
      await photoFiles.deleteCachedCopy(uri).catch(reportError);
    }
    if (failedCount > 0) {
      const title = t('photos.import.failed', { count: failedCount });
      return { status: 'failed', title, message: t('photos.import.failedMessage') };
    }
    if (images.length > 0) {
      haptics.playImpact();
      showToast({ message: t('photos.import.added', { count: images.length }) });
    }
    return { status: 'idle' };
  };

  const handlePickerFailure = async (error: unknown): Promise<ImportState> => {
    reportError(error);
    // The picker rejects without the URIs of the images that it has already copied.
    await photoFiles.deleteAllCachedCopies().catch(reportError);
    const title = t('photos.import.pickerFailed');
    return { status: 'failed', title, message: t('photos.import.pickerFailedMessage') };
  };

  const startImport = async (): Promise<void> => {
    setState({ status: 'picking' });
    setState(await photoLibrary.pickImages().then(addImages, handlePickerFailure));
  };

  return { state, startImport, dismissFailure: () => setState({ status: 'idle' }) };
}
