import type { Services } from '@/lib/core/services/services';

import { type CommunityApi, createCommunityApi } from './api';
import { CredentialStore } from './credentials';
import { hasErrorCode } from './errors';
import { EventSocket } from './eventSocket';
import { PostCache } from './postCache';
import { createPersistOptions, createQueryClient, queryKeys } from './queryClient';

/** The community's client, caches and identity. Constructing it makes no request. */
export class CommunitySession {
  readonly queryClient = createQueryClient();
  readonly postCache = new PostCache(this.queryClient);
  readonly persistOptions: ReturnType<typeof createPersistOptions>;
  readonly api: CommunityApi;
  readonly eventSocket: EventSocket;
  private readonly credentials: CredentialStore;
  private deletionCount = 0;

  constructor(services: Services) {
    this.persistOptions = createPersistOptions(services.storage);
    this.credentials = new CredentialStore(services.secretStorage, services.crashReporter);
    this.api = createCommunityApi(services, {
      getToken: async () => (await this.credentials.read()).identity?.token,
      dropToken: (token) => this.dropToken(token),
    });
    this.eventSocket = new EventSocket(services, {
      onConnect: () => void this.postCache.refetchPosts(),
      onEvent: (event) => this.postCache.applyEvent(event),
    });
  }

  /** Resolves to the user's handle, creating the identity if the keychain holds none. */
  async loadHandle(): Promise<string> {
    const initialDeletionCount = this.deletionCount;
    const { identity } = await this.credentials.read();
    if (identity) return identity.handle;
    const { handle, token } = await this.api.createIdentity();
    await this.credentials.update(({ pendingDeletionTokens }) =>
      this.deletionCount === initialDeletionCount
        ? { identity: { handle, token } }
        : { pendingDeletionTokens: [...pendingDeletionTokens, token] },
    );
    if (this.deletionCount !== initialDeletionCount) this.resumeIdentityDeletion();
    return handle;
  }

  async listMutedHandles(): Promise<string[]> {
    if (!(await this.credentials.read()).identity) return [];
    return (await this.api.listMutes()).results.map(({ handle }) => handle);
  }

  /** Clears the caches and queues the identity's deletion, without waiting for the server. */
  async deleteData(): Promise<void> {
    this.deletionCount += 1;
    await this.credentials.update(({ identity, pendingDeletionTokens }) => ({
      identity: null,
      pendingDeletionTokens: pendingDeletionTokens.concat(identity?.token ?? []),
    }));
    this.queryClient.clear();
    this.postCache.clearChanges();
    this.resumeIdentityDeletion();
    await this.persistOptions.persister.removeClient();
  }

  /** Retries with backoff, pausing while offline, until no deletion is pending. */
  resumeIdentityDeletion(): void {
    void this.queryClient.prefetchQuery({
      queryKey: queryKeys.identityDeletion,
      queryFn: () => this.deletePendingIdentities().then(() => null),
      retry: true,
      gcTime: Infinity,
    });
  }

  private async deletePendingIdentities(): Promise<void> {
    for (const token of (await this.credentials.read()).pendingDeletionTokens) {
      await this.api.deleteIdentity(token).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_authenticated')) throw error;
      });
      await this.credentials.update(({ pendingDeletionTokens }) => ({
        pendingDeletionTokens: pendingDeletionTokens.filter((pending) => pending !== token),
      }));
    }
  }

  /** Concurrent calls can all get 401; only the first replaces the identity. */
  private async dropToken(token: string): Promise<void> {
    let isCurrentToken = false;
    await this.credentials.update(({ identity }) => {
      isCurrentToken = identity?.token === token;
      return isCurrentToken ? { identity: null } : {};
    });
    if (!isCurrentToken) return;
    void this.queryClient.resetQueries({ queryKey: queryKeys.handle });
    void this.postCache.refetchPosts();
  }
}
