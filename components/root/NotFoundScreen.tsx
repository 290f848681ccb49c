import { router } from 'expo-router';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/pages';
import { t } from '@/lib/i18n';

export function NotFoundScreen() {
  return (
    <StackPage title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('system.notFound.title')}
        message={t('system.notFound.message')}
      >
        <AppButton label={t('system.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackPage>
  );
}
