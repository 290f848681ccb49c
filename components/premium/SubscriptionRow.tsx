import { router } from 'expo-router';

import { ListRow } from '@/components/ui/rows';
import { t } from '@/lib/i18n';

import { useSubscriptionStatusText } from './entitlementState';

export function SubscriptionRow() {
  return (
    <ListRow
      icon="sparkles-outline"
      title={t('premium.title')}
      subtitle={useSubscriptionStatusText()}
      onPress={() => router.push('/paywall')}
    />
  );
}
