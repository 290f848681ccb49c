import { Stack, usePathname } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Column } from '@/components/ui/layout';
import { t } from '@/lib/i18n';

import { LockScreen } from './LockScreen';
import { usePhotoLock } from './photoHooks';

type Props = PropsWithChildren<{
  /** A sheet has no header, so its lock screen needs a close button. */
  isSheet?: boolean;
}>;

/**
 * Wraps every route under /photos. `children` are mounted only while unlocked, so state that must
 * survive a lock, such as a typed note, belongs above the gate.
 */
export function PhotoGate({ isSheet, children }: Props) {
  const lock = usePhotoLock();
  const { status, isCovered } = useStore(lock.state);
  // A screen stays mounted under another feature's route, which counts as leaving Photos.
  const isInPhotos = usePathname().split('/')[1] === 'photos';
  useEffect(() => (isInPhotos ? lock.registerScreen() : undefined), [lock, isInPhotos]);

  if (status !== 'unlocked') {
    return (
      <>
        <Stack.Screen options={{ title: t('photos.title') }} />
        <LockScreen status={status} isSheet={isSheet} onUnlock={() => void lock.requestUnlock()} />
      </>
    );
  }
  return (
    <>
      <Column fill aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen status={status} onUnlock={() => void lock.requestUnlock()} />
        </View>
      )}
    </>
  );
}
