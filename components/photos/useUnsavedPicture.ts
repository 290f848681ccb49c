import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/lib/core/services/context';

/** Holds the URI of a picture under review, and deletes its file once it is replaced or left. */
export function useUnsavedPicture(): [string | null, (uri: string | null) => void] {
  const { photoFiles, crashReporter } = useServices();
  const [pictureUri, setPictureUri] = useState<string | null>(null);
  const isMounted = useRef(false);

  const deletePicture = useCallback(
    (uri: string | null): void => {
      if (uri === null) return;
      photoFiles
        .deleteCachedCopy(uri)
        .catch((error: unknown) => crashReporter.reportError('photos.cleanup', error));
    },
    [photoFiles, crashReporter],
  );

  useEffect(() => () => deletePicture(pictureUri), [pictureUri, deletePicture]);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // The camera takes a second or more to deliver a picture, and the user can leave meanwhile.
  return [pictureUri, (uri) => (isMounted.current ? setPictureUri(uri) : deletePicture(uri))];
}
