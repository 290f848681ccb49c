import { fireEvent, screen } from '@testing-library/react-native';

import { createDailyMeasurements, createGoal } from '@/__tests__/support/records';
import { pressControl, renderApp } from '@/__tests__/support/renderApp';

test('a waist below its range is neutral and can become the baseline', async () => {
  const records = {
    goals: [createGoal('2027-01-10', 70, { waistBaselineDate: '2027-01-01' })],
    measurements: createDailyMeasurements([85, 80], 'waist'),
  };
  await renderApp({ path: '/track', records });
  await pressControl('Waist', 'radio');
  expect(screen.getByText('Below baseline')).toBeOnTheScreen();
  await pressControl('Make my latest waist the baseline');
  expect(screen.getByText('Green · in range')).toBeOnTheScreen();
});

test('the range switcher changes the period of the chart', async () => {
  await renderApp({ path: '/track', demo: 'stable' });
  await pressControl('1 month', 'radio');
  expect(screen.getByLabelText(/^Weight chart.* on 12 Dec 2026, /)).toBeOnTheScreen();
});

test('the waist is shown in inches with pounds', async () => {
  await renderApp({ path: '/track', demo: 'pounds' });
  await pressControl('Waist', 'radio');
  expect(screen.getByLabelText(/^Waist chart. 3\d\.\d in on/)).toBeOnTheScreen();
});

test('the chart draws a dot for each reading and one line', async () => {
  const measurements = createDailyMeasurements([70, 70.4, 70.2]);
  await renderApp({ path: '/track', records: { measurements } });
  const chart = screen.getByLabelText(/^Weight chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const countShapes = (shapeType) => chart.findAll(({ type }) => type === shapeType).length;
  expect([countShapes('RNSVGCircle'), countShapes('RNSVGPath')]).toEqual([3, 1]);
});
