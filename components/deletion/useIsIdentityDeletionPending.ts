import { useEffect, useState } from 'react';

import { useCommunitySession } from '@/components/community/sessionContext';
import { CredentialStore } from '@/lib/core/community/credentials';
import { useServices } from '@/lib/core/services/context';

/** Whether the community server may still hold a deleted identity. Null until the keychain is read. */
export function useIsIdentityDeletionPending(): boolean | null {
  const { secretStorage, crashReporter } = useServices();
  const { queryClient } = useCommunitySession();
  const [isPending, setIsPending] = useState<boolean | null>(null);

  useEffect(() => {
    const credentials = new CredentialStore(secretStorage, crashReporter);
    const readKeychain = (): void => {
      credentials.read().then(
        ({ pendingDeletionTokens }) => setIsPending(pendingDeletionTokens.length > 0),
        () => setIsPending(true),
      );
    };
    readKeychain();
    // Not `useQuery`: unmounting the last observer of the deletion query would cancel its retries.
    return queryClient.getQueryCache().subscribe(readKeychain);
  }, [secretStorage, crashReporter, queryClient]);

  return isPending;
}
