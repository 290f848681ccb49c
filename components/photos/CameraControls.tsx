import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

const SHUTTER_SIZE = 72;
const TIMER_OPTIONS = [
  { value: 0, label: t('photos.camera.timerOff') },
  ...[3, 10].map((count) => ({
    value: count,
    label: t('photos.camera.seconds', { count }),
    spokenLabel: t('photos.camera.spokenSeconds', { count }),
  })),
];

const settingsSchema = z.object({
  facing: z.enum(['front', 'back']),
  timerSeconds: z.int().min(0),
  isGuideVisible: z.boolean(),
});
type CameraSettings = z.infer<typeof settingsSchema>;

/** Remembered, because comparable photos need the same set-up each time. */
export const cameraSettingsValue = defineDeviceValue('cameraSettings', settingsSchema, {
  facing: 'front',
  timerSeconds: 3,
  isGuideVisible: true,
});

type SideButtonProps = {
  caption: string;
  label: string;
  icon: IconName;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress(): void;
};

function SideButton({ caption, label, icon, isOn, onPress }: SideButtonProps) {
  const color = isOn === false ? 'secondaryText' : 'action';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      style={styles.sideButton}
    >
      <Icon name={icon} color={color} size={26} />
      <AppText variant="caption" color={color}>
        {caption}
      </AppText>
    </Touchable>
  );
}

type Props = {
  settings: CameraSettings;
  hasGuide: boolean;
  isCounting: boolean;
  isShutterDisabled: boolean;
  onChange(changes: Partial<CameraSettings>): void;
  onShutterPress(): void;
};

export function CameraControls(props: Props) {
  const { settings, hasGuide, isCounting, isShutterDisabled, onChange, onShutterPress } = props;
  const { action } = usePalette();
  return (
    <Column gap="md">
      <SegmentedControl
        label={t('photos.camera.timer')}
        options={TIMER_OPTIONS}
        value={settings.timerSeconds}
        onChange={(timerSeconds) => onChange({ timerSeconds })}
      />
      <Row>
        <Column fill>
          {hasGuide && (
            <SideButton
              caption={t('photos.camera.guide')}
              label={t('photos.camera.guideLabel')}
              icon={settings.isGuideVisible ? 'body' : 'body-outline'}
              isOn={settings.isGuideVisible}
              onPress={() => onChange({ isGuideVisible: !settings.isGuideVisible })}
            />
          )}
        </Column>
        <Touchable
          aria-label={t(isCounting ? 'photos.camera.stopTimer' : 'photos.takePhoto')}
          disabled={isShutterDisabled}
          onPress={onShutterPress}
          style={[styles.shutter, { borderColor: action }]}
        >
          <View style={[isCounting ? styles.stopMark : styles.disc, { backgroundColor: action }]} />
        </Touchable>
        <Column fill>
          <SideButton
            caption={t('photos.camera.flip')}
            label={t('photos.camera.flipLabel')}
            icon="camera-reverse-outline"
            onPress={() => onChange({ facing: settings.facing === 'front' ? 'back' : 'front' })}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideButton: { alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    alignItems: 'center',
  },
  disc: { width: SHUTTER_SIZE - 14, aspectRatio: 1, borderRadius: radii.pill },
  stopMark: { width: spacing.section, aspectRatio: 1, borderRadius: spacing.xs },
});
