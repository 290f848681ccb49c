import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';

import { useMutedHandles } from './queries';

const PROBLEM_ICONS = { offline: 'cloud-offline-outline', unreachable: 'server-outline' } as const;

type ConnectionProblem = { kind: keyof typeof PROBLEM_ICONS; onRetry?(): void };

/** Returns why `query`, or the muted list that every screen needs, cannot be loaded. */
export function useConnectionProblem(query?: {
  isError: boolean;
  refetch(): unknown;
}): ConnectionProblem | null {
  const { restoreQuery } = useMutedHandles();
  if (!useIsOnline()) return { kind: 'offline' };
  const failedQueries = [query, restoreQuery].filter((candidate) => candidate?.isError);
  if (failedQueries.length === 0) return null;
  return {
    kind: 'unreachable',
    onRetry: () => failedQueries.forEach((failed) => failed?.refetch()),
  };
}

/** Shown above cached content. */
export function ConnectionNotice({ kind, onRetry }: ConnectionProblem) {
  return (
    <Notice
      icon={PROBLEM_ICONS[kind]}
      title={t(`community.${kind}.title`)}
      message={t(`community.${kind}.cached`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Shown instead of content when nothing is cached. */
export function ConnectionEmptyState({ kind, onRetry }: ConnectionProblem) {
  return (
    <EmptyState
      icon={PROBLEM_ICONS[kind]}
      title={t(`community.${kind}.title`)}
      message={t(`community.${kind}.empty`)}
    >
      {onRetry && <AppButton label={t('common.retry')} variant="tonal" onPress={onRetry} />}
    </EmptyState>
  );
}
