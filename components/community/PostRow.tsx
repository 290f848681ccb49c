import { differenceInHours, differenceInMinutes } from 'date-fns';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton, trailingIconStyle } from '@/components/ui/buttons';
import { Column, Divider, Row } from '@/components/ui/layout';
import { getPostTime } from '@/lib/core/community/postPages';
import { type Post, REACTION_KINDS } from '@/lib/core/community/types';
import { toLocalDate } from '@/lib/core/model/localDate';
import { t } from '@/lib/i18n';
import { formatRelativeDate } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { Avatar } from './Avatar';
import { ReactionButton } from './ReactionButton';
import { usePostMenu } from './usePostMenu';

function formatPostAge(postTime: number, now: number): string {
  const minutes = differenceInMinutes(now, postTime);
  const hours = differenceInHours(now, postTime);
  if (minutes < 1) return t('community.post.now');
  if (hours < 1) return t('community.post.minutes', { count: minutes });
  if (hours < 24) return t('community.post.hours', { count: hours });
  return formatRelativeDate(toLocalDate(postTime), toLocalDate(now));
}

function ThreadLink({ post: { id, replyCount } }: { post: Post }) {
  const label =
    replyCount > 0 ? t('community.post.replies', { count: replyCount }) : t('community.post.reply');
  return (
    <TextButton
      label={label}
      align="center"
      onPress={() => router.navigate({ pathname: '/thread/[id]', params: { id } })}
    />
  );
}

type Props = { post: Post; now: number; canWrite: boolean; hasThreadLink: boolean };

export const PostRow = memo(function PostRow({ post, now, canWrite, hasThreadLink }: Props) {
  const openMenu = usePostMenu(post);
  const details = [
    post.isMine && t('community.post.you'),
    post.tag && t(`community.tag.${post.tag}`),
    formatPostAge(getPostTime(post), now),
  ];
  return (
    <Column role="article" style={post.replyTo !== null && styles.reply}>
      <Column gap="sm" style={styles.content}>
        <Row gap="md">
          <Avatar handle={post.handle} isMine={post.isMine} />
          <Column fill accessible>
            <AppText variant="label" color={post.isAuthorDeleted ? 'secondaryText' : 'text'}>
              {post.handle}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <IconButton
            label={t('community.post.options', { handle: post.handle })}
            icon="ellipsis-horizontal"
            color="secondaryText"
            size={20}
            disabled={!canWrite}
            onPress={openMenu}
            style={trailingIconStyle}
          />
        </Row>
        <AppText selectable>{post.body}</AppText>
        <Row justify="space-between" wrap>
          <Row wrap>
            {REACTION_KINDS.map((kind) => (
              <ReactionButton key={kind} post={post} kind={kind} disabled={!canWrite} />
            ))}
          </Row>
          {hasThreadLink && <ThreadLink post={post} />}
        </Row>
      </Column>
      <Divider />
    </Column>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  reply: { marginLeft: spacing.gutter },
});
