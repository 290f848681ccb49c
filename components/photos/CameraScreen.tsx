import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { useFormWrite } from '@/components/forms/useWrite';
import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { useToast } from '@/components/ui/toast';
import { addPhoto } from '@/lib/core/photos/photoStorage';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';

import { CameraCapture } from './CameraCapture';
import { PhotoFrame } from './PhotoFrame';
import { PhotoGate } from './PhotoGate';
import { usePhotoStorage } from './photoHooks';
import { FillImage } from './PhotoImage';
import { useUnsavedPicture } from './useUnsavedPicture';

/** Asks for the camera, and explains a refusal or a failure to start. */
function CameraAccess({ onCapture }: { onCapture(uri: string): void }) {
  const { camera } = useServices();
  const [status, setStatus] = useState<'asking' | 'granted' | 'denied' | 'unavailable'>('asking');
  useEffect(() => {
    if (status !== 'asking') return;
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera, status]);

  if (status === 'granted') {
    return <CameraCapture onCapture={onCapture} onUnavailable={() => setStatus('unavailable')} />;
  }
  return (
    <StackPage title={t('photos.camera.title')}>
      {status !== 'asking' && (
        <EmptyState
          icon="camera-outline"
          title={t(`photos.camera.${status}Title`)}
          message={t(`photos.camera.${status}Message`)}
        >
          {status === 'denied' ? (
            <AppButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
          ) : (
            <AppButton label={t('common.retry')} onPress={() => setStatus('asking')} />
          )}
        </EmptyState>
      )}
    </StackPage>
  );
}

export function CameraScreen() {
  const storage = usePhotoStorage();
  const today = useToday();
  const showToast = useToast();
  const navigation = useNavigation();
  const { runWrite, isWriting, errorMessage } = useFormWrite();
  const [pictureUri, setPictureUri] = useUnsavedPicture();

  if (pictureUri === null) {
    return (
      <PhotoGate>
        <CameraAccess onCapture={setPictureUri} />
      </PhotoGate>
    );
  }

  const savePicture = async (): Promise<void> => {
    if (!(await runWrite(() => addPhoto(storage, pictureUri, today)))) return;
    showToast({ message: t('photos.import.added', { count: 1 }) });
    // Encoding takes a moment, during which the user may have gone back already.
    if (navigation.isFocused()) router.dismissTo('/photos');
  };
  const actions = (
    <>
      <ErrorText message={errorMessage} />
      <Row align="stretch">
        <AppButton
          label={t('photos.camera.retake')}
          variant="tonal"
          disabled={isWriting}
          onPress={() => setPictureUri(null)}
          style={styles.action}
        />
        <AppButton
          label={t('photos.camera.save')}
          isBusy={isWriting}
          onPress={savePicture}
          style={styles.action}
        />
      </Row>
    </>
  );
  return (
    <PhotoGate>
      <StackPage title={t('photos.camera.title')} isScrollable={false} footer={actions}>
        <PhotoFrame>
          <FillImage
            uri={pictureUri}
            resizeMode="contain"
            accessible
            aria-label={t('photos.camera.reviewLabel')}
          />
        </PhotoFrame>
      </StackPage>
    </PhotoGate>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
