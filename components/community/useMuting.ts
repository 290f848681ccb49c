import { useErrorToast } from './errorMessages';
import { useCommunitySession } from './sessionContext';

import { useToast } from '@/components/ui/toast';
import { queryKeys } from '@/lib/core/community/queryClient';
import { t } from '@/lib/i18n';

/** Each function shows its result in a toast and never rejects. */
export function useMuting() {
  const { api, queryClient } = useCommunitySession();
  const showToast = useToast();
  const showError = useErrorToast();

  const setMuted = async (handle: string, isMuted: boolean): Promise<void> => {
    // A running fetch would restore the previous list.
    await queryClient.cancelQueries({ queryKey: queryKeys.mutes });
    queryClient.setQueryData<string[]>(queryKeys.mutes, (handles = []) =>
      handles.filter((other) => other !== handle).concat(isMuted ? handle : []),
    );
  };

  const unmuteHandle = (handle: string): Promise<void> =>
    api.unmuteHandle(handle).then(async () => {
      await setMuted(handle, false);
      showToast({ message: t('community.muted.unmuted', { handle }) });
    }, showError);

  const muteAuthor = (postId: string): Promise<void> =>
    api.muteAuthor(postId).then(async ({ handle }) => {
      await setMuted(handle, true);
      showToast({
        message: t('community.actions.muted', { handle }),
        action: { label: t('common.undo'), onPress: () => unmuteHandle(handle) },
      });
    }, showError);

  return { muteAuthor, unmuteHandle };
}
