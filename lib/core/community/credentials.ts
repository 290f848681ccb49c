import { z } from 'zod';

import type { CrashReporter } from '@/lib/core/services/crashReporter';
import type { SecretStorage } from '@/lib/core/services/secretStorage';

const STORAGE_KEY = 'community.credentials';

const credentialsSchema = z.object({
  identity: z.object({ handle: z.string(), token: z.string() }).nullable(),
  /** Tokens of identities that the user deleted and the server may still hold. */
  pendingDeletionTokens: z.array(z.string()),
});

type Credentials = z.infer<typeof credentialsSchema>;

function parseCredentials(text: string | null): Credentials {
  try {
    return credentialsSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return { identity: null, pendingDeletionTokens: [] };
  }
}

/** The community's one keychain item. Operations run one at a time. */
export class CredentialStore {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: SecretStorage,
    private readonly crashReporter: CrashReporter,
  ) {}

  read(): Promise<Credentials> {
    return this.enqueue(async () => parseCredentials(await this.storage.getItem(STORAGE_KEY)));
  }

  update(getChanges: (current: Credentials) => Partial<Credentials>): Promise<void> {
    return this.enqueue(async () => {
      const current = parseCredentials(await this.storage.getItem(STORAGE_KEY));
      const next = { ...current, ...getChanges(current) };
      const isEmpty = !next.identity && next.pendingDeletionTokens.length === 0;
      if (isEmpty) await this.storage.removeItem(STORAGE_KEY);
      else await this.storage.setItem(STORAGE_KEY, JSON.stringify(next));
    });
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(operation);
    this.queueTail = result.catch((error: unknown) =>
      this.crashReporter.reportError('community.keychain', error),
    );
    return result;
  }
}
