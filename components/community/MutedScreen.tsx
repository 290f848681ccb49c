import { TextButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { t } from '@/lib/i18n';

import { Avatar } from './Avatar';
import { ConnectionEmptyState, useConnectionProblem } from './ConnectionState';
import { PostSkeleton } from './PostSkeleton';
import { useMutedHandles } from './queries';
import { useMuting } from './useMuting';

function MutedList() {
  const { mutedHandles: handles } = useMutedHandles();
  const problem = useConnectionProblem();
  const { unmuteHandle } = useMuting();

  if (!handles)
    return problem ? <ConnectionEmptyState {...problem} /> : <PostSkeleton rowCount={1} />;
  if (handles.length === 0) {
    return (
      <EmptyState
        icon="volume-mute-outline"
        title={t('community.muted.emptyTitle')}
        message={t('community.muted.emptyMessage')}
      />
    );
  }
  return (
    <Column>
      {handles.map((handle) => (
        <ListRow
          key={handle}
          title={handle}
          leading={<Avatar handle={handle} />}
          trailing={
            <TextButton
              label={t('community.muted.unmute')}
              align="center"
              onPress={() => unmuteHandle(handle)}
            />
          }
        />
      ))}
    </Column>
  );
}

export function MutedScreen() {
  return (
    <StackPage title={t('community.muted.title')} subtitle={t('community.muted.subtitle')}>
      <MutedList />
    </StackPage>
  );
}
