import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, TODAY } from '@/__tests__/support/renderApp';
import { generateHistory } from '@/dev/demo/history';
import { DEMO_SCENARIOS } from '@/dev/demo/scenarios';

import { listImageUris, PHOTOS, renderPhotos } from './photoFixtures';

const measurements = [
  { id: 'first', date: '2026-06-12', metric: 'weight', value: 74.26 },
  { id: 'last', date: '2027-01-10', metric: 'weight', value: 70.04 },
];

function openCompare({ profileChanges, ...options } = {}) {
  const [profile] = generateHistory(DEMO_SCENARIOS.empty, TODAY).profiles;
  return renderPhotos({
    path: '/photos/compare',
    controls: { premium: 'true' },
    records: { measurements, profiles: [{ ...profile, ...profileChanges }] },
    ...options,
  });
}

const listComparedUris = () => listImageUris().slice(0, 2);

test('a free user sees the offer and no comparison', async () => {
  await openCompare({ controls: {} });
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeVisible();
  expect(listImageUris()).toEqual([]);
});

test('the first and latest photos are shown with their dates and nearest weights', async () => {
  await openCompare();
  expect(listComparedUris()).toEqual(['june', 'january']);
  expect(screen.getByRole('radio', { name: /^Before/ })).toHaveTextContent(/12 Jun 202674.3 kg$/);
  expect(screen.getByRole('radio', { name: /^After/ })).toHaveTextContent(/70.0 kg on Sun 10 Jan/);
  expect(screen.getByText('7 months apart')).toBeVisible();
});

test.each([
  ['kg', '−4.3'],
  ['lb', '−9.3'],
])('the change in %s is the difference of the weights shown', async (unit, change) => {
  await openCompare({ profileChanges: { unit } });
  expect(screen.getByText(change)).toBeVisible();
});

test('paused weight tracking hides every weight', async () => {
  await openCompare({ profileChanges: { isWeightTrackingPaused: true } });
  expect(listComparedUris()).toHaveLength(2);
  expect(screen.queryByText(/kg/)).toBeNull();
});

test('the strip replaces the photo of the active side', async () => {
  await openCompare();
  await pressControl(/^After/, 'radio');
  await pressControl('Photo from 1 Sep 2026', 'radio');
  expect(listComparedUris()).toEqual(['june', 'september']);
});

test.each([
  ['september', ['september', 'january']],
  ['january', ['june', 'january']],
])('comparing from %s shows %j', async (id, expectedUris) => {
  await openCompare({ path: `/photos/compare?id=${id}` });
  expect(listComparedUris()).toEqual(expectedUris);
});

test('VoiceOver can move the divider', async () => {
  await openCompare();
  await pressControl('Slider');
  const nativeEvent = { actionName: 'increment' };
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 75 });
});

test('one photo is not enough to compare', async () => {
  await openCompare({ photos: [PHOTOS[0]] });
  expect(screen.getByText('Two photos make a comparison')).toBeVisible();
});
