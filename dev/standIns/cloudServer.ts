import { CloudError, type CloudErrorCode } from '@/lib/core/services/cloudError';
import type {
  ChangePage,
  OutgoingRecord,
  PushRequest,
  RecordSaveResult,
  RemoteRecord,
} from '@/lib/core/services/cloudSync';

type ServerRecord = RemoteRecord & { sequence: number; asset: string | undefined };
/** `records` is in the order of the last change. */
type Zone = { id: number; records: Map<string, ServerRecord> };
type MissingZoneCode = 'zoneNotFound' | 'userDeletedZone' | 'encryptedDataReset';
type UploadedRecord = OutgoingRecord & { asset?: string };
type UploadRequest = Omit<PushRequest, 'records'> & { records: UploadedRecord[] };

function toRemoteRecord({ name, changeTag, payload }: ServerRecord): RemoteRecord {
  return { name, changeTag, payload };
}

/** The private databases of any number of accounts, modelled on CloudKit's documented behaviour. */
export class StandInCloudServer {
  maxBatchSize = 400;
  maxPageSize = 200;
  maxPayloadLength = 1_000_000;
  isFull = false;
  /** The next pull that reaches one of these records reports it as failed. */
  readonly failingNames = new Set<string>();

  private readonly zones = new Map<string, Zone>();
  private readonly missingZoneCodes = new Map<string, MissingZoneCode>();
  private sequence = 0;

  listRecords(accountId: string): ServerRecord[] {
    return [...(this.zones.get(accountId)?.records.values() ?? [])];
  }

  createZone(accountId: string): void {
    if (this.zones.has(accountId)) return;
    const isUnreadable = this.missingZoneCodes.get(accountId) === 'encryptedDataReset';
    if (isUnreadable) throw new CloudError({ code: 'encryptedDataReset' });
    this.zones.set(accountId, { id: (this.sequence += 1), records: new Map() });
  }

  deleteZone(accountId: string): void {
    const isUnreadable = this.missingZoneCodes.get(accountId) === 'encryptedDataReset';
    if (!isUnreadable) this.getZone(accountId);
    this.removeZone(accountId, 'zoneNotFound');
  }

  /** Removes the zone as the user can outside the app; later calls fail with `code`. */
  removeZone(accountId: string, code: MissingZoneCode): void {
    this.zones.delete(accountId);
    this.missingZoneCodes.set(accountId, code);
  }

  expireTokens(accountId: string): void {
    this.getZone(accountId).id = this.sequence += 1;
  }

  pullChanges(accountId: string, token: string | null, limit: number): ChangePage {
    const zone = this.getZone(accountId);
    const [zoneId, sequence = 0] = token?.split(':').map(Number) ?? [zone.id];
    if (zoneId !== zone.id) throw new CloudError({ code: 'changeTokenExpired' });
    const changes = this.listRecords(accountId).filter((record) => record.sequence > sequence);
    const page = changes.slice(0, Math.min(limit, this.maxPageSize));
    const failedNames = page
      .map(({ name }) => name)
      .filter((name) => this.failingNames.delete(name));
    return {
      // CloudKit returns a dictionary, so a client must not rely on the order.
      records: page
        .filter(({ name }) => !failedNames.includes(name))
        .map(toRemoteRecord)
        .reverse(),
      failedNames,
      token: `${zone.id}:${page.at(-1)?.sequence ?? sequence}`,
      hasMore: changes.length > page.length,
    };
  }

  fetchRecords(accountId: string, names: string[]): RemoteRecord[] {
    const { records } = this.getZone(accountId);
    if (names.length > this.maxBatchSize) throw new CloudError({ code: 'limitExceeded' });
    return names.flatMap((name) => records.get(name) ?? []).map(toRemoteRecord);
  }

  pushRecords({ accountId, requiredRecord, records }: UploadRequest): RecordSaveResult[] {
    const zone = this.getZone(accountId);
    if (records.length > this.maxBatchSize) throw new CloudError({ code: 'limitExceeded' });
    if (
      requiredRecord &&
      zone.records.get(requiredRecord.name)?.payload !== requiredRecord.payload
    ) {
      throw new CloudError({ code: 'requiredRecordChanged' });
    }
    return records.map((record) => this.saveRecord(zone, record)).reverse();
  }

  getAsset(accountId: string, name: string): string {
    const record = this.getZone(accountId).records.get(name);
    if (record?.asset !== undefined) return record.asset;
    throw new CloudError({ code: record ? 'assetFileNotFound' : 'unknownItem' });
  }

  private saveRecord(zone: Zone, record: UploadedRecord): RecordSaveResult {
    const { name, payload } = record;
    const existing = zone.records.get(name);
    if (existing && existing.changeTag !== record.expectedTag) {
      return { name, serverRecord: toRemoteRecord(existing) };
    }
    const code = this.findFailureCode(record);
    if (code) return { name, failure: { code } };

    const sequence = (this.sequence += 1);
    const asset = record.shouldClearAsset ? undefined : (record.asset ?? existing?.asset);
    const savedRecord = { name, payload, changeTag: sequence.toString(36), sequence, asset };
    zone.records.delete(name);
    zone.records.set(name, savedRecord);
    return { name, savedRecord: toRemoteRecord(savedRecord) };
  }

  private findFailureCode({ payload, assetUri, asset }: UploadedRecord): CloudErrorCode | null {
    if (this.isFull) return 'quotaExceeded';
    if (payload.length > this.maxPayloadLength) return 'limitExceeded';
    return assetUri !== undefined && asset === undefined ? 'assetFileNotFound' : null;
  }

  private getZone(accountId: string): Zone {
    const zone = this.zones.get(accountId);
    if (zone) return zone;
    throw new CloudError({ code: this.missingZoneCodes.get(accountId) ?? 'zoneNotFound' });
  }
}
