import { useEffect } from 'react';

import { deleteLeftoverFiles } from '@/lib/core/photos/photoStorage';
import { useServices } from '@/lib/core/services/context';
import { useStoreState } from '@/lib/core/store/hooks';
import type { RecordStore } from '@/lib/core/store/recordStore';

import { usePhotoStorage } from './photoHooks';

/** The root remounts after a render error, when an addition can be in progress. */
const cleanedStores = new WeakSet<RecordStore>();

/** Deletes the photo copies that a crash left, once per launch, when the records have loaded. */
export function useLeftoverCleanup(): void {
  const storage = usePhotoStorage();
  const { crashReporter } = useServices();
  const isLoaded = useStoreState((state) => state.status === 'ready');
  useEffect(() => {
    if (!isLoaded || cleanedStores.has(storage.store)) return;
    cleanedStores.add(storage.store);
    deleteLeftoverFiles(storage).catch((error: unknown) =>
      crashReporter.reportError('photos.cleanup', error),
    );
  }, [isLoaded, storage, crashReporter]);
}
