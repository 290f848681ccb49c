import { COLLECTION_NAMES, type CollectionName } from '@/lib/core/model/records';
import type { Clock } from '@/lib/core/services/clock';
import type { CloudSync } from '@/lib/core/services/cloudSync';
import type { PhotoFiles } from '@/lib/core/services/photoFiles';
import type { RecordStore } from '@/lib/core/store/recordStore';
import type { StoredEntry } from '@/lib/core/store/storageFormat';

import type { RemoteVersion } from './payload';
import { type SyncLink, syncLinkValue } from './syncState';
import type { SyncProgress } from './syncStatus';

export type SyncDependencies = {
  store: RecordStore;
  cloud: CloudSync;
  photoFiles: Pick<PhotoFiles, 'getUri' | 'hasFile' | 'deleteFile'>;
  clock: Clock;
  createId(): string;
  /** Receives a fixed code, never error text or record content. */
  reportError(code: string): void;
};

/** The profile ends onboarding, so it is stored after the records that the screens need with it. */
const STORAGE_ORDER: CollectionName[] = [
  ...COLLECTION_NAMES.filter((name) => name !== 'profiles'),
  'profiles',
];

/**
 * One run of the sync loop. Cloud calls and writes go through it, so that a cancelled run sends
 * and stores nothing more, even if a call that was in flight completes.
 */
export class SyncRun {
  isCancelled = false;

  constructor(
    readonly dependencies: SyncDependencies,
    readonly reportProgress: (progress: SyncProgress) => void,
  ) {}

  get cloud(): CloudSync {
    this.throwIfCancelled();
    return this.dependencies.cloud;
  }

  get store(): RecordStore {
    this.throwIfCancelled();
    return this.dependencies.store;
  }

  get link(): SyncLink {
    const link = this.store.getDeviceValue(syncLinkValue);
    if (!link) throw new Error('The phone has no sync link');
    return link;
  }

  updateLink(fields: Partial<SyncLink>): Promise<void> {
    return this.store.updateDeviceValue(syncLinkValue, (link) => link && { ...link, ...fields });
  }

  /** Record names are not encrypted. The generation id, which is, salts them. */
  deriveRecordName(link: SyncLink, collection: CollectionName, id: string): Promise<string> {
    return this.cloud.deriveRecordName(`${link.generationId}/${collection}/${id}`);
  }

  /** Stores `combine(local entry, version)` for each of `versions`; the last one per id counts. */
  async storeVersions(
    versions: readonly RemoteVersion[],
    combine: (local: StoredEntry | undefined, version: RemoteVersion) => StoredEntry | undefined,
  ): Promise<void> {
    for (const collection of STORAGE_ORDER) {
      const versionsById = new Map<string, RemoteVersion>();
      for (const version of versions) {
        if (version.collection === collection) versionsById.set(version.record.id, version);
      }
      if (versionsById.size === 0) continue;
      await this.store.updateEntries(collection, [...versionsById.keys()], (local, id) => {
        const version = versionsById.get(id);
        return version && combine(local, version);
      });
    }
  }

  private throwIfCancelled(): void {
    if (this.isCancelled) throw new Error('The sync run was cancelled');
  }
}
