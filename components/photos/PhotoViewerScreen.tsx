import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWrite } from '@/components/forms/useWrite';
import { AppText } from '@/components/ui/AppText';
import { AppButton, IconButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { useToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import type { ProgressPhoto } from '@/lib/core/model/records';
import { deletePhoto } from '@/lib/core/photos/photoStorage';
import { useServices } from '@/lib/core/services/context';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { DeletedPhotoNotice, ShowAllPhotosButton } from './DeletedPhotoNotice';
import { PhotoGate } from './PhotoGate';
import { useNearestWeight, usePhotoLock, usePhotoStorage } from './photoHooks';
import { PhotoPager } from './PhotoPager';

function PhotoActions({ photo, canCompare }: { photo: ProgressPhoto; canCompare: boolean }) {
  const { dialogs } = useServices();
  const storage = usePhotoStorage();
  const lock = usePhotoLock();
  const runWrite = useWrite();
  const showToast = useToast();
  const params = { id: photo.id };
  const openEditor = () => router.navigate({ pathname: '/photos/edit', params });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('photos.viewer.deleteTitle'),
      message: t('photos.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    // The system alert stays open above the lock screen.
    if (!isConfirmed || lock.state.getState().status !== 'unlocked') return;
    router.back();
    if (await runWrite(() => deletePhoto(storage, photo))) {
      showToast({ message: t('common.deleted') });
    }
  };

  return (
    <>
      <Touchable onPress={openEditor}>
        <AppText numberOfLines={3} color={photo.note === null ? 'secondaryText' : 'text'}>
          {photo.note ?? t('photos.viewer.addNote')}
        </AppText>
      </Touchable>
      <Row>
        <AppButton
          label={t('photos.viewer.edit')}
          icon="create-outline"
          variant="tonal"
          onPress={openEditor}
          style={styles.action}
        />
        {canCompare && (
          <AppButton
            label={t('photos.compare.title')}
            icon="swap-horizontal-outline"
            variant="tonal"
            onPress={() => router.navigate({ pathname: '/photos/compare', params })}
            style={styles.action}
          />
        )}
        <IconButton
          label={t('photos.viewer.delete')}
          icon="trash-outline"
          color="red"
          onPress={confirmDeletion}
        />
      </Row>
    </>
  );
}

type ViewerProps = {
  photos: readonly ProgressPhoto[];
  photo: ProgressPhoto;
  onSelect(photo: ProgressPhoto): void;
};

function PhotoViewer({ photos, photo, onSelect }: ViewerProps) {
  const weight = useNearestWeight(photo.date);
  const index = photos.indexOf(photo);
  // A step remounts the pager, since a scroll to a page that is not mounted yet can snap back.
  const [stepCount, setStepCount] = useState(0);
  const stepToPhoto = (neighbour: ProgressPhoto): void => {
    setStepCount(stepCount + 1);
    onSelect(neighbour);
  };
  const renderStepButton = (step: -1 | 1) => {
    const neighbour = photos[index + step];
    return (
      <IconButton
        label={t(step < 0 ? 'photos.viewer.earlier' : 'photos.viewer.later')}
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        disabled={!neighbour}
        onPress={() => neighbour && stepToPhoto(neighbour)}
      />
    );
  };
  const stepButtons = photos.length > 1 && (
    <Row gap="none" style={styles.stepButtons}>
      {renderStepButton(-1)}
      {renderStepButton(1)}
    </Row>
  );
  return (
    <StackPage
      title={formatFullDate(photo.date)}
      subtitle={weight?.datedText}
      trailing={stepButtons}
      isScrollable={false}
      footer={<PhotoActions photo={photo} canCompare={photos.length > 1} />}
    >
      <PhotoPager
        key={[stepCount, ...photos.map(({ id }) => id)].join()}
        photos={photos}
        index={index}
        onSelect={onSelect}
      />
    </StackPage>
  );
}

/** Route parameter: `id` is the photo shown first. */
export function PhotoViewerScreen() {
  const params = useLocalSearchParams<{ id?: string }>();
  const photos = useRecords('photos');
  const [selectedId, setSelectedId] = useState(params.id);
  const photo = photos.find(({ id }) => id === selectedId);
  return (
    <PhotoGate>
      {photo ? (
        <PhotoViewer photos={photos} photo={photo} onSelect={({ id }) => setSelectedId(id)} />
      ) : (
        <StackPage title={t('photos.title')} footer={<ShowAllPhotosButton />}>
          <DeletedPhotoNotice />
        </StackPage>
      )}
    </PhotoGate>
  );
}

const styles = StyleSheet.create({
  stepButtons: { marginRight: -spacing.md },
  action: { flex: 1 },
});
