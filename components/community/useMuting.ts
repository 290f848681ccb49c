import { useMutation } from '@tanstack/react-query';

import { useWrite } from '@/components/forms/useWrite';
import { useToast } from '@/components/ui/toast';
import { communityStateValue } from '@/lib/core/community/localState';
import { queryKeys } from '@/lib/core/community/queryClient';
import type { Post } from '@/lib/core/community/types';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { useCommunitySession } from './sessionContext';

/** Changes the local list at once and then tells the server. The functions never reject. */
export function useMuting() {
  const { api, queryClient } = useCommunitySession();
  const store = useRecordStore();
  const runWrite = useWrite();
  const showToast = useToast();
  const { mutate: notifyServer } = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    // Requests wait for a connection and run in order, so an undo follows its mute.
    networkMode: 'online',
    scope: { id: 'mutes' },
  });

  const storeMute = (handle: string, isMuted: boolean): Promise<boolean> =>
    runWrite(() =>
      store.updateDeviceValue(communityStateValue, (state) => {
        const handles =
          state.mutedHandles ?? queryClient.getQueryData<string[]>(queryKeys.mutes) ?? [];
        const otherHandles = handles.filter((other) => other !== handle);
        return { ...state, mutedHandles: isMuted ? [...otherHandles, handle] : otherHandles };
      }),
    );

  const unmuteHandle = async (handle: string): Promise<void> => {
    if (!(await storeMute(handle, false))) return;
    notifyServer(() => api.unmuteHandle(handle));
    showToast({ message: t('community.muted.unmuted', { handle }) });
  };

  const muteAuthor = async ({ id, handle }: Post): Promise<void> => {
    if (!(await storeMute(handle, true))) return;
    notifyServer(() => api.muteAuthor(id));
    showToast({
      message: t('community.actions.muted', { handle }),
      action: { label: t('common.undo'), onPress: () => unmuteHandle(handle) },
    });
  };

  return { muteAuthor, unmuteHandle };
}
