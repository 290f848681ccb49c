import { useToast } from '@/components/ui/toast';
import { communityStateValue } from '@/lib/core/community/localState';
import type { Post } from '@/lib/core/community/types';
import { useServices } from '@/lib/core/services/context';
import type { DialogOption } from '@/lib/core/services/dialogs';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { useErrorToast } from './errorMessages';
import { useCommunitySession } from './sessionContext';
import { useMuting } from './useMuting';

/** Returns a function that offers Delete for the user's own post, or Report and Mute. */
export function usePostMenu(post: Post): () => Promise<void> {
  const { api, postCache } = useCommunitySession();
  const { dialogs } = useServices();
  const store = useRecordStore();
  const { muteAuthor } = useMuting();
  const showToast = useToast();
  const showError = useErrorToast();

  const deletePost = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('community.actions.deleteTitle'),
      message: t('community.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.deletePost(post.id);
    postCache.removePost(post.id);
    showToast({ message: t('common.deleted') });
  };

  const reportPost = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('community.actions.reportTitle'),
      message: t('community.actions.reportMessage'),
      confirmLabel: t('community.actions.reportConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.reportPost(post.id);
    await store.updateDeviceValue(communityStateValue, (state) => ({
      ...state,
      reportedPostIds: [...state.reportedPostIds, post.id],
    }));
    showToast({ message: t('community.actions.reported') });
  };

  const listOptions = (): (DialogOption & { run(): Promise<void> })[] => {
    if (post.isMine) {
      return [{ label: t('community.actions.delete'), isDestructive: true, run: deletePost }];
    }
    const report = { label: t('community.actions.report'), isDestructive: true, run: reportPost };
    const mute = {
      label: t('community.actions.mute', { handle: post.handle }),
      run: () => muteAuthor(post),
    };
    return post.isAuthorDeleted ? [report] : [mute, report];
  };

  return async () => {
    const option = await dialogs.choose(post.handle, listOptions());
    await option?.run().catch(showError);
  };
}
