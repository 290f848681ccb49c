import { z } from 'zod';

import { defineDeviceValue } from '@/lib/core/store/deviceValue';

/** The content of the zone's one fixed record. */
export const markerSchema = z.object({
  /** Identifies one history of data. "Delete all data" ends it. */
  generationId: z.string(),
  /** Changes when the zone is rebuilt for the same generation, which invalidates tokens and tags. */
  instanceId: z.string(),
});
export type ZoneMarker = z.infer<typeof markerSchema>;

const generationSchema = z.object({ accountId: z.string(), generationId: z.string() });
export type Generation = z.infer<typeof generationSchema>;

/** The only account and generation with which this phone exchanges records. */
const linkSchema = z.object({
  ...generationSchema.shape,
  ...markerSchema.shape,
  /** False until the marker has been seen in iCloud. From then on, a missing marker is a deletion. */
  isConfirmed: z.boolean(),
  /** True until every local entry has been marked as pending for this zone. */
  needsFullUpload: z.boolean(),
  /** True once the user has turned sync off after a deletion elsewhere or during a restore. */
  isKeptLocally: z.boolean(),
  token: z.string().nullable(),
  /** Records behind `token` that are not stored yet: those to fetch again, and newer formats. */
  retryNames: z.array(z.string()),
  unreadableNames: z.array(z.string()),
  /** The store's `unreadableCount` when the pull from a null token began. */
  damagedEntryCount: z.int(),
  lastSyncedAt: z.number().nullable(),
});
export type SyncLink = z.infer<typeof linkSchema>;

export function createLink(accountId: string, marker: ZoneMarker, isConfirmed: boolean): SyncLink {
  return {
    accountId,
    generationId: marker.generationId,
    instanceId: marker.instanceId,
    isConfirmed,
    needsFullUpload: true,
    isKeptLocally: false,
    token: null,
    retryNames: [],
    unreadableNames: [],
    damagedEntryCount: 0,
    lastSyncedAt: null,
  };
}

export const syncLinkValue = defineDeviceValue('syncLink', linkSchema.nullable(), null);
export const isSyncEnabledValue = defineDeviceValue('isSyncEnabled', z.boolean(), true);

/** iCloud data that a phone without a confirmed link has found. "Delete all data" covers it. */
export const foundGenerationValue = defineDeviceValue(
  'foundGeneration',
  generationSchema.nullable(),
  null,
);

/** Generations that the user has deleted and that iCloud may still hold. */
export const pendingDeletionsValue = defineDeviceValue(
  'pendingCloudDeletions',
  z.array(generationSchema),
  [],
);

/** True from the start of "Delete all data" until the phone is wiped, so a relaunch resumes it. */
export const isErasingValue = defineDeviceValue('isErasing', z.boolean(), false);

/** Photo files whose records another device has changed; those left unreferenced are deleted. */
export const replacedFileNamesValue = defineDeviceValue(
  'replacedPhotoFileNames',
  z.array(z.string()),
  [],
);
