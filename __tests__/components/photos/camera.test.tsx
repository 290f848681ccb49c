import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, readCollections, TODAY } from '@/__tests__/support/renderApp';

import { leaveAndReturn, navigate, renderPhotos } from './photoFixtures';

const GUIDE_LABEL = 'Show your last photo as a guide';

async function openCamera(options) {
  const app = await renderPhotos(options);
  await pressControl('Take photo');
  return app;
}

async function takePicture(options) {
  const app = await openCamera(options);
  await pressControl('No timer', 'radio');
  await pressControl('Take photo');
  return app;
}

async function advanceSeconds(count) {
  for (let second = 0; second < count; second += 1) await advanceTime(1000);
}

test('a saved picture is in the grid under today', async () => {
  const { storage } = await takePicture({ photos: [] });
  await pressControl('Save photo');
  expect(screen.getByRole('button', { name: 'Photo from 10 Jan 2027' })).toBeVisible();
  expect((await readCollections(storage)).photos).toMatchObject([{ date: TODAY }]);
});

test.each([
  ['saving', () => pressControl('Save photo')],
  ['a retake', () => pressControl('Retake')],
  ['going back', () => navigate(() => router.back())],
])('no camera copy remains after %s', async (_name, finishReview) => {
  const { services } = await takePicture();
  expect(services.photoFiles.cachedUris.size).toBe(1);
  await finishReview();
  expect(services.photoFiles.cachedUris.size).toBe(0);
});

test('the self-timer takes the picture when it reaches zero', async () => {
  await openCamera();
  await pressControl('10 seconds', 'radio');
  await pressControl('Take photo');
  await advanceSeconds(9);
  expect(screen.getByText('1')).toBeVisible();
  await advanceSeconds(1);
  expect(screen.getByRole('button', { name: 'Save photo' })).toBeVisible();
});

test.each([
  ['Stop timer', () => pressControl('Stop timer')],
  ['leaving the app', leaveAndReturn],
])('%s cancels the countdown', async (_name, interruptCountdown) => {
  const { services } = await openCamera();
  await pressControl('Take photo');
  await interruptCountdown();
  await advanceSeconds(4);
  expect(services.photoFiles.cachedUris.size).toBe(0);
});

test('the guide is the latest photo, mirrored for the front camera only', async () => {
  await openCamera();
  expect(screen.getByTestId('camera-guide')).toHaveProp('source', { uri: 'january' });
  expect(screen.getByTestId('camera-guide')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  await pressControl('Switch camera');
  expect(screen.getByTestId('camera-guide')).not.toHaveStyle({ transform: [{ scaleX: -1 }] });
});

test('turning the guide off is remembered', async () => {
  await openCamera();
  await pressControl(GUIDE_LABEL, 'switch');
  await navigate(() => router.back());
  await pressControl('Take photo');
  expect(screen.getByRole('switch', { name: GUIDE_LABEL })).not.toBeChecked();
  expect(screen.queryByTestId('camera-guide')).toBeNull();
});

test('a picture under review survives a lock', async () => {
  const { services } = await takePicture();
  await leaveAndReturn();
  expect(screen.getByLabelText('The photo you just took')).toBeVisible();
  expect(services.photoFiles.cachedUris.size).toBe(1);
});

test('a failed save keeps the picture under review', async () => {
  await takePicture({ controls: { photoFiles: 'full' } });
  await pressControl('Save photo');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('The photo you just took')).toBeVisible();
});

test('a failed capture can be repeated', async () => {
  await takePicture({ controls: { camera: 'error' } });
  expect(screen.getByText(/could not be taken/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test.each([
  ['denied', 'Open Settings'],
  ['unavailable', 'Try again'],
])('a camera that is %s offers "%s"', async (camera, name) => {
  await openCamera({ controls: { camera } });
  expect(screen.getByRole('button', { name })).toBeVisible();
});
