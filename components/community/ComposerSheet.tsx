import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormWrite } from '@/components/forms/useWrite';
import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ErrorText, Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { LabeledInput } from '@/components/ui/LabeledInput';
import { Row, Surface } from '@/components/ui/layout';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { communityStateValue } from '@/lib/core/community/localState';
import { MAX_POST_LENGTH, POST_TAGS, type PostTag } from '@/lib/core/community/types';
import { countCodePoints } from '@/lib/core/model/text';
import { useIsOnline } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { useIdentity } from './queries';
import { RulesText } from './RulesScreen';
import { useCommunitySession } from './sessionContext';
import { useComposer } from './useComposer';

function RulesStep({ onAccept }: { onAccept(): Promise<void> }) {
  const { runWrite, errorMessage } = useFormWrite();
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <AppButton label={t('community.rules.accept')} onPress={() => runWrite(onAccept)} />
    </>
  );
  return (
    <FormSheet title={t('community.rules.beforeFirstPost')} footer={footer}>
      <RulesText />
    </FormSheet>
  );
}

function ParentQuote({ postId }: { postId: string }) {
  const parent = useCommunitySession().postCache.findPost(postId);
  if (!parent) return null;
  return (
    <Surface gap="xs">
      <HintText>{t('community.composer.replyingTo', { handle: parent.handle })}</HintText>
      <AppText variant="subtitle" numberOfLines={2}>
        {parent.body}
      </AppText>
    </Surface>
  );
}

function TagPicker({
  value,
  onChange,
}: {
  value: PostTag | null;
  onChange(tag: PostTag | null): void;
}) {
  return (
    <Field label={t('community.composer.tagLabel')}>
      <Row wrap>
        {POST_TAGS.map((tag) => (
          <ChoiceChip
            key={tag}
            label={t(`community.tag.${tag}`)}
            isSelected={tag === value}
            onPress={() => onChange(tag === value ? null : tag)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Closing never asks, because the draft is kept. */
function WritingStep({ replyTo }: { replyTo?: string }) {
  const { handle, canWrite } = useIdentity();
  const isOnline = useIsOnline();
  const composer = useComposer(replyTo, useCloseSheet());
  const { draft, editDraft, contactInfo, lengthError, isSending } = composer;
  const length = countCodePoints(draft.body.trim());

  // The counter is in the footer, since the keyboard covers the end of a long input.
  const footer = (
    <>
      <Row justify="space-between" wrap>
        <HintText>
          {handle ? t('community.postingAs', { handle }) : t('community.identityPending')}
        </HintText>
        <HintText color={lengthError ? 'red' : 'secondaryText'}>
          {t('community.composer.counter', { length, max: MAX_POST_LENGTH })}
        </HintText>
      </Row>
      {contactInfo.length > 0 && !composer.sendError && (
        <HintText role="status" numberOfLines={3}>
          {t('community.composer.willRedact', { matches: contactInfo.join(', ') })}
        </HintText>
      )}
      <ErrorText
        message={isOnline ? (lengthError ?? composer.sendError) : t('community.offline.title')}
      />
      <AppButton
        label={t(`community.composer.${replyTo ? 'sendReply' : 'send'}`)}
        disabled={!canWrite || !composer.isValid}
        isBusy={isSending}
        onPress={composer.sendPost}
      />
    </>
  );

  return (
    <FormSheet
      title={t(replyTo ? 'community.composer.replyTitle' : 'community.newPost')}
      footer={footer}
    >
      {replyTo ? <ParentQuote postId={replyTo} /> : null}
      <LabeledInput
        label={t(`community.composer.${replyTo ? 'replyLabel' : 'label'}`)}
        placeholder={t(`community.composer.${replyTo ? 'replyPlaceholder' : 'placeholder'}`)}
        isLabelHidden
        multiline
        readOnly={isSending}
        value={draft.body}
        onChangeText={(body) => editDraft({ body })}
        style={styles.input}
      />
      {!replyTo && <TagPicker value={draft.tag} onChange={(tag) => editDraft({ tag })} />}
    </FormSheet>
  );
}

export function ComposerSheet() {
  const { replyTo } = useLocalSearchParams<{ replyTo?: string }>();
  const [state, setState] = useDeviceValue(communityStateValue);
  if (state.hasAcceptedRules) return <WritingStep replyTo={replyTo} />;
  return <RulesStep onAccept={() => setState({ ...state, hasAcceptedRules: true })} />;
}

// The input scrolls beyond the height that fits above the keyboard on the smallest phone.
const styles = StyleSheet.create({ input: { minHeight: 120, maxHeight: 170 } });
