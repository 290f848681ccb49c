import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, renderApp } from '@/__tests__/support/renderApp';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createStandInPhotoFiles } from '@/dev/standIns/photoFiles';

export const PHOTOS = [
  { id: 'june', date: '2026-06-12', localFileName: 'june.jpg', note: null },
  { id: 'september', date: '2026-09-01', localFileName: 'september.jpg', note: 'Old jeans fit' },
  { id: 'january', date: '2027-01-09', localFileName: 'january.jpg', note: null },
];

const appStateListeners = new Set();

/** Renders the app at /photos with `photos`, of which `photosWithFile` have a file on this phone. */
export async function renderPhotos({
  photos = PHOTOS,
  photosWithFile = photos,
  records,
  ...options
} = {}) {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const storage = createMemoryStorage();
  const files = createStandInPhotoFiles({ storage, controls: new URLSearchParams() }, new Set());
  for (const { id, localFileName } of photosWithFile) await files.importImage(id, localFileName);
  return renderApp({ path: '/photos', storage, records: { photos, ...records }, ...options });
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

export async function leaveAndReturn() {
  for (const appState of ['inactive', 'background', 'active']) await setAppState(appState);
}

export async function navigate(action) {
  act(() => action());
  await advanceTime();
}

/** Lists the sources of the photos on screen. A fixture's source is its id. */
export function listImageUris({ includeHiddenElements = false } = {}) {
  return screen
    .queryAllByTestId('photo-image', { includeHiddenElements })
    .map(({ props }) => props.source.uri);
}

export function countMountedImages() {
  return listImageUris({ includeHiddenElements: true }).length;
}
