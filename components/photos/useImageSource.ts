import { useEffect, useState } from 'react';

import { useServices } from '@/lib/core/services/context';
import type { ImageSize } from '@/lib/core/services/photoFiles';

type ImageSource =
  { status: 'ready'; uri: string } | { status: 'loading' | 'missing' | 'unreadable' };

/** Loads a photo's URI. A record can arrive from iCloud before its file, so a missing one is awaited. */
export function useImageSource(localFileName: string, size: ImageSize): ImageSource {
  const { photoFiles, crashReporter } = useServices();
  const [loaded, setLoaded] = useState<{ localFileName: string; source: ImageSource }>();
  // A recycled list cell must not show its previous photo.
  const source = loaded?.localFileName === localFileName ? loaded.source : undefined;
  const isMissing = source?.status === 'missing';

  useEffect(() => {
    let isCurrent = true;
    const setSource = (next: ImageSource) =>
      isCurrent && setLoaded({ localFileName, source: next });
    const loadSource = () =>
      photoFiles.loadImageUri(localFileName, size).then(
        (uri) => setSource(uri === null ? { status: 'missing' } : { status: 'ready', uri }),
        (error: unknown) => {
          crashReporter.reportError('photos.load', error);
          setSource({ status: 'unreadable' });
        },
      );
    const unsubscribe = isMissing ? photoFiles.subscribe(loadSource) : undefined;
    void loadSource();
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [photoFiles, crashReporter, localFileName, size, isMissing]);

  return source ?? { status: 'loading' };
}
