import { router } from 'expo-router';

import { ListRow } from '@/components/ui/rows';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';

import { useSyncStatus } from './syncContext';

export function SyncRow() {
  const { cloudSync } = useServices();
  const { stateName } = useSyncStatus();
  if (!cloudSync.isSupported) return null;
  return (
    <ListRow
      icon="cloud-outline"
      title={t('sync.title')}
      subtitle={t(`sync.state.${stateName}.title`)}
      onPress={() => router.navigate('/sync')}
    />
  );
}
