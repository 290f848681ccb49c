import { router } from 'expo-router';

import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { useIsOnline, useServices } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { foundGenerationValue, syncLinkValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';

import { useRequestDeletion } from './deletionContext';

/** Says which iCloud data the deletion covers. Renders nothing if this phone knows of none. */
function CloudRow() {
  const { cloudSync } = useServices();
  const [link] = useDeviceValue(syncLinkValue);
  const [foundGeneration] = useDeviceValue(foundGenerationValue);
  if (!cloudSync.isSupported || !(link ?? foundGeneration)) return null;
  const isUnsynced = foundGeneration !== null && !link?.isConfirmed;
  return (
    <ListRow
      icon="cloud-outline"
      title={t('deletion.cloud')}
      subtitle={t(isUnsynced ? 'deletion.cloudUnsyncedHint' : 'deletion.cloudHint')}
    />
  );
}

export function DeleteDataScreen() {
  const requestDeletion = useRequestDeletion();
  const isOnline = useIsOnline();
  const footer = (
    <>
      <AppButton
        label={t('deletion.exportFirst')}
        variant="tonal"
        onPress={() => router.navigate('/export')}
      />
      <AppButton label={t('deletion.title')} variant="danger" onPress={requestDeletion} />
    </>
  );
  return (
    <StackPage title={t('deletion.title')} subtitle={t('deletion.subtitle')} footer={footer}>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('deletion.offlineTitle')}
          message={t('deletion.offlineMessage')}
        />
      )}
      <Column gap="lg">
        <Column>
          <ListRow
            icon="phone-portrait-outline"
            title={t('deletion.phone')}
            subtitle={t('deletion.phoneHint')}
          />
          <CloudRow />
          <ListRow
            icon="chatbubbles-outline"
            title={t('deletion.community')}
            subtitle={t('deletion.communityHint')}
          />
        </Column>
        <HintText>{t('deletion.footnote')}</HintText>
      </Column>
    </StackPage>
  );
}
