import { RecordStore } from '@/lib/core/store/recordStore';
import { SyncEngine } from '@/lib/core/sync/syncEngine';

import type { StandInCloudServer } from './cloudServer';
import { StandInCloudSync } from './cloudSync';
import { createMemoryStorage } from './memoryStorage';

let lastId = 0;

/** A phone without screens: storage, photo files, a clock and a sync engine on a stand-in cloud. */
export class SyncDevice {
  time = 1_800_000_000_000;
  readonly storedItems = new Map<string, string>();
  readonly storage = createMemoryStorage(this.storedItems);
  /** Photo contents by file name, which is also the URI. */
  readonly files = new Map<string, string>();
  readonly reportedCodes: string[] = [];
  readonly cloud: StandInCloudSync;
  engine: SyncEngine;

  private constructor(server: StandInCloudServer) {
    this.cloud = new StandInCloudSync(server, this.files);
    this.engine = this.createEngine();
  }

  static async launch(server: StandInCloudServer): Promise<SyncDevice> {
    const device = new SyncDevice(server);
    await device.store.load();
    return device;
  }

  get store(): RecordStore {
    return this.engine.dependencies.store;
  }

  get status() {
    return this.engine.status.getState();
  }

  get collections() {
    return this.store.state.getState().collections;
  }

  /** Discards everything in memory and loads the stored state, as a new process does. */
  relaunch(): Promise<void> {
    this.engine = this.createEngine();
    return this.store.load();
  }

  /** Syncs, and agrees to the question that the sync raises, if any. */
  async syncWithConsent(): Promise<void> {
    await this.engine.sync();
    if (!this.status.decision) return;
    await this.engine.acceptDecision(this.status.decision);
    await this.engine.sync();
  }

  private createEngine(): SyncEngine {
    const clock = { now: () => this.time };
    return new SyncEngine({
      store: new RecordStore(this.storage, clock),
      cloud: this.cloud,
      clock,
      photoFiles: {
        getUri: (fileName) => fileName,
        hasFile: async (fileName) => this.files.has(fileName),
        deleteFile: async (fileName) => void this.files.delete(fileName),
      },
      createId: () => `id-${(lastId += 1)}`,
      reportError: (code) => this.reportedCodes.push(code),
    });
  }
}
