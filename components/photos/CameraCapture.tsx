import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWrite } from '@/components/forms/useWrite';
import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import type { ProgressPhoto } from '@/lib/core/model/records';
import type { ViewfinderHandle } from '@/lib/core/services/camera';
import { useServices } from '@/lib/core/services/context';
import { useDeviceValue, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { CameraControls, cameraSettingsValue } from './CameraControls';
import { PhotoFrame } from './PhotoFrame';
import { FillImage } from './PhotoImage';
import { useImageSource } from './useImageSource';
import { useSelfTimer } from './useSelfTimer';

const COUNTDOWN_SIZE = 88;

/** Stored photos are never mirrored, so the guide is flipped to match the front camera's preview. */
function GuideOverlay({ photo, isMirrored }: { photo: ProgressPhoto; isMirrored: boolean }) {
  const source = useImageSource(photo.localFileName, 'full');
  if (source.status !== 'ready') return null;
  return (
    <FillImage
      testID="camera-guide"
      uri={source.uri}
      style={[styles.guide, isMirrored && styles.mirrored]}
    />
  );
}

function CountdownOverlay({ remainingSeconds }: { remainingSeconds: number }) {
  const backgroundColor = usePalette().action;
  return (
    <Column align="center" justify="center" style={[styles.countdown, { backgroundColor }]}>
      <AppText variant="hero" color="onAction" allowFontScaling={false}>
        {remainingSeconds}
      </AppText>
    </Column>
  );
}

type Props = { onCapture(uri: string): void; onUnavailable(): void };

export function CameraCapture({ onCapture, onUnavailable }: Props) {
  const { camera, crashReporter, haptics } = useServices();
  const previousPhoto = useRecords('photos').at(-1);
  const [settings, setSettings] = useDeviceValue(cameraSettingsValue);
  const runWrite = useWrite();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');

  const takePicture = async (): Promise<void> => {
    if (!viewfinderRef.current) return;
    setStatus('capturing');
    try {
      onCapture(await viewfinderRef.current.takePicture());
      haptics.playSuccess();
    } catch (error) {
      crashReporter.reportError('photos.capture', error);
      setStatus('failed');
    }
  };
  const { remainingSeconds, startTimer, stopTimer } = useSelfTimer(takePicture);
  const isCounting = remainingSeconds > 0;

  const controls = (
    <>
      <ErrorText message={status === 'failed' ? t('photos.camera.captureFailed') : null} />
      <CameraControls
        settings={settings}
        hasGuide={previousPhoto !== undefined}
        isCounting={isCounting}
        isShutterDisabled={status === 'starting' || status === 'capturing'}
        onChange={(changes) => runWrite(() => setSettings({ ...settings, ...changes }))}
        onShutterPress={() => (isCounting ? stopTimer() : startTimer(settings.timerSeconds))}
      />
    </>
  );
  return (
    <StackPage title={t('photos.camera.title')} isScrollable={false} footer={controls}>
      <PhotoFrame>
        <camera.Viewfinder
          ref={viewfinderRef}
          facing={settings.facing}
          onReady={() => setStatus('ready')}
          onError={onUnavailable}
        />
        {previousPhoto && settings.isGuideVisible && (
          <GuideOverlay photo={previousPhoto} isMirrored={settings.facing === 'front'} />
        )}
        {isCounting && <CountdownOverlay remainingSeconds={remainingSeconds} />}
      </PhotoFrame>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  guide: { opacity: 0.3 },
  mirrored: { transform: [{ scaleX: -1 }] },
  // In a corner, so that it can be read from across the room without hiding the pose.
  countdown: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    borderRadius: radii.pill,
  },
});
