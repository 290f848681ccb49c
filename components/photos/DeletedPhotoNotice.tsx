import { router } from 'expo-router';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

export function DeletedPhotoNotice() {
  return (
    <EmptyState
      icon="image-outline"
      title={t('photos.viewer.goneTitle')}
      message={t('photos.viewer.goneMessage')}
    />
  );
}

export function ShowAllPhotosButton() {
  return (
    <AppButton label={t('photos.viewer.showAll')} onPress={() => router.dismissTo('/photos')} />
  );
}
