import { CloudError, type CloudFailure } from '@/lib/core/services/cloudError';
import type { CloudAccount, CloudSync, PushRequest } from '@/lib/core/services/cloudSync';
import type { NativeCallName } from '@/modules/cloud-sync';

import { StandInCloudServer } from './cloudServer';

export const STAND_IN_ACCOUNT_ID = 'first-account';

/** Runs in place of each call. It can delay it, or throw before or after calling `perform`. */
type CallInterceptor = <Result>(name: NativeCallName, perform: () => Result) => Promise<Result>;

type AssetFiles = { get(uri: string): string | undefined; set(uri: string, content: string): void };

/** One device's connection to a `StandInCloudServer`. `files` holds file contents by URI. */
export class StandInCloudSync implements CloudSync {
  isSupported = true;
  isOnline = true;
  interceptCall: CallInterceptor = async (_name, perform) => perform();
  readonly transferCounts = { uploaded: 0, downloaded: 0, calls: 0 };

  private account: CloudAccount = { status: 'available', accountId: STAND_IN_ACCOUNT_ID };
  private readonly accountListeners = new Set<() => void>();
  private readonly queuedFailures = new Map<NativeCallName, CloudFailure>();

  constructor(
    readonly server = new StandInCloudServer(),
    private readonly files: AssetFiles = new Map<string, string>(),
  ) {}

  setAccount(account: CloudAccount): void {
    this.account = account;
    this.accountListeners.forEach((listener) => listener());
  }

  failNextCall(name: NativeCallName, failure: CloudFailure): void {
    this.queuedFailures.set(name, failure);
  }

  subscribeToAccountChanges(listener: () => void): () => void {
    this.accountListeners.add(listener);
    return () => this.accountListeners.delete(listener);
  }

  /** Returns `key` itself, which keeps test failures readable. */
  async deriveRecordName(key: string): Promise<string> {
    return key;
  }

  getAccount() {
    return this.interceptCall('getAccount', () => this.account);
  }

  createZone({ accountId }: { accountId: string }) {
    return this.callServer('createZone', accountId, () => this.server.createZone(accountId));
  }

  deleteZone({ accountId }: { accountId: string }) {
    return this.callServer('deleteZone', accountId, () => this.server.deleteZone(accountId));
  }

  pullChanges({ accountId, token, limit }: Parameters<CloudSync['pullChanges']>[0]) {
    return this.callServer('pullChanges', accountId, () => {
      const page = this.server.pullChanges(accountId, token, limit);
      this.transferCounts.downloaded += page.records.length;
      return page;
    });
  }

  fetchRecords({ accountId, names }: Parameters<CloudSync['fetchRecords']>[0]) {
    return this.callServer('fetchRecords', accountId, () =>
      this.server.fetchRecords(accountId, names),
    );
  }

  pushRecords(request: PushRequest) {
    return this.callServer('pushRecords', request.accountId, () => {
      const records = request.records.map((record) => ({
        ...record,
        asset: record.assetUri === undefined ? undefined : this.files.get(record.assetUri),
      }));
      const results = this.server.pushRecords({ ...request, records });
      this.transferCounts.uploaded += records.length;
      return results;
    });
  }

  downloadAsset({ accountId, name, destinationUri }: Parameters<CloudSync['downloadAsset']>[0]) {
    return this.callServer('downloadAsset', accountId, () => {
      this.files.set(destinationUri, this.server.getAsset(accountId, name));
    });
  }

  private callServer<Result>(name: NativeCallName, accountId: string, perform: () => Result) {
    return this.interceptCall(name, () => {
      this.transferCounts.calls += 1;
      const queuedFailure = this.queuedFailures.get(name);
      this.queuedFailures.delete(name);
      if (queuedFailure) throw new CloudError(queuedFailure);
      if (!this.isOnline) throw new CloudError({ code: 'networkUnavailable' });
      if (this.account.status !== 'available') throw new CloudError({ code: 'notAuthenticated' });
      if (this.account.accountId !== accountId) throw new CloudError({ code: 'accountChanged' });
      return perform();
    });
  }
}
