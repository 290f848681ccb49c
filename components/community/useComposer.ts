import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { useWrite } from '@/components/forms/useWrite';
import { useToast } from '@/components/ui/toast';
import { hasErrorCode } from '@/lib/core/community/errors';
import { communityDraftsValue, type PostDraft } from '@/lib/core/community/localState';
import { listContactInfo, redactContactInfo } from '@/lib/core/community/redact';
import { MAX_POST_LENGTH, type NewPost } from '@/lib/core/community/types';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { describeRequestError } from './errorMessages';
import { useCommunitySession } from './sessionContext';

const FIRST_POST_BADGE_ID = 'firstPost';

/** A draft that is stored on each edit, one per thread and one for the feed. */
function useDraft(draftKey: string) {
  const { createId } = useServices();
  const store = useRecordStore();
  const runWrite = useWrite();
  const [draft, setDraft] = useState<PostDraft>(
    () =>
      store.getDeviceValue(communityDraftsValue)[draftKey] ?? {
        id: createId(),
        body: '',
        tag: null,
      },
  );
  const updateStoredDraft = (update: (stored?: PostDraft) => PostDraft | undefined) =>
    runWrite(() =>
      store.updateDeviceValue(communityDraftsValue, (drafts) => ({
        ...drafts,
        [draftKey]: update(drafts[draftKey]),
      })),
    );
  const editDraft = (changes: Partial<PostDraft>): void => {
    const nextDraft = { ...draft, ...changes, id: createId() };
    setDraft(nextDraft);
    void updateStoredDraft(() => (nextDraft.body ? nextDraft : undefined));
  };
  // A composer that was reopened during the request may have stored a newer draft.
  const clearDraft = (sentId: string) =>
    updateStoredDraft((stored) => (stored?.id === sentId ? undefined : stored));
  return { draft, editDraft, clearDraft };
}

/** `onSent` is not called if the composer closed while the request ran. */
export function useComposer(replyTo: string | undefined, onSent: () => void) {
  const { api, postCache } = useCommunitySession();
  const { clock, haptics } = useServices();
  const store = useRecordStore();
  const runWrite = useWrite();
  const showToast = useToast();
  const { draft, editDraft, clearDraft } = useDraft(replyTo ?? 'feed');
  const [sendError, setSendError] = useState<string | null>(null);
  const isRequestRunning = useRef(false);

  const typedText = draft.body.trim();
  const lengthError =
    createTextSchema(MAX_POST_LENGTH).safeParse(typedText).error?.issues[0]?.message;
  const contactInfo = lengthError ? [] : listContactInfo(typedText);
  const hasContactInfo = contactInfo.length > 0;

  const awardFirstPostBadge = async (): Promise<void> => {
    if (store.state.getState().collections.badges.some(({ id }) => id === FIRST_POST_BADGE_ID))
      return;
    await store.saveRecord('badges', { id: FIRST_POST_BADGE_ID, earnedAt: clock.now() });
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (post: NewPost) =>
      replyTo ? api.createReply(replyTo, post) : api.createPost(post),
    onSuccess: async (post) => {
      postCache.addPost(post);
      haptics.playImpact();
      showToast({
        message: t(`community.composer.${hasContactInfo ? 'postedRedacted' : 'posted'}`),
      });
      await clearDraft(post.id);
      await runWrite(awardFirstPostBadge);
    },
    onError: (error) => {
      isRequestRunning.current = false;
      if (hasErrorCode(error, 'post_id_conflict')) editDraft({});
      setSendError(describeRequestError(error, clock.now()));
    },
  });

  const sendPost = (): void => {
    const body = redactContactInfo(typedText);
    if (hasContactInfo && /^[\s.,;:!?-]*$/.test(body)) {
      return setSendError(t('community.composer.emptyAfterRedaction'));
    }
    if (isRequestRunning.current) return;
    isRequestRunning.current = true;
    setSendError(null);
    mutate({ id: draft.id, body, ...(draft.tag && { tag: draft.tag }) }, { onSuccess: onSent });
  };

  return {
    draft,
    editDraft: (changes: Partial<PostDraft>): void => {
      setSendError(null);
      editDraft(changes);
    },
    contactInfo,
    lengthError,
    sendError,
    isValid: typedText !== '' && !lengthError,
    isSending: isPending,
    sendPost,
  };
}
