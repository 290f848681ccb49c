import { screen } from '@testing-library/react-native';

import { getTipOfTheDay } from '@/lib/content/tips';
import { t } from '@/lib/i18n';

import { createDaily, createLog } from '../../lib/core/insights/insightFixtures';
import { pressControl, renderApp, TODAY } from '../../support/renderApp';

describe('tips', () => {
  test('acceptance 12: after a change to tapering, the tip of the day is a tapering tip', async () => {
    await renderApp({ path: '/me', demo: 'stable' });
    await pressControl(/Recently stopped/);
    await pressControl(/Tapering/, 'radio');
    await pressControl('Save');
    await pressControl(/^Today/);
    const audience = {
      unit: 'kg',
      isTakingMedication: null,
      isWeightTrackingPaused: false,
    } as const;
    const { text } = getTipOfTheDay('tapering', audience, TODAY);
    expect(screen.getByText('Tip for tapering')).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('the tips screen carries the disclaimer and the eating-disorder caution', async () => {
    await renderApp();
    await pressControl('More tips');
    expect(screen.getByText(t('common.disclaimer'))).toBeOnTheScreen();
    expect(screen.getByText(t('common.eatingDisorderCaution'))).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  test('names what changed and the action that answers it', async () => {
    await renderApp({ path: '/plan', demo: 'fastRegain' });
    expect(screen.getByText('You’ve logged less activity')).toBeOnTheScreen();
    expect(screen.getByText('Because you’ve logged less activity')).toBeOnTheScreen();
  });

  test('names the trigger that a counter-move answers', async () => {
    const foodNoiseLogs = createDaily(41, 0, (daysAgo) =>
      createLog(daysAgo, { intensity: daysAgo < 14 ? 7 : 4, triggerIds: ['boredom'] }),
    );
    await renderApp({ path: '/plan', records: { foodNoiseLogs } });
    expect(screen.getByText(/Your top trigger: Boredom/)).toBeOnTheScreen();
  });

  test('offers three default actions without a history', async () => {
    await renderApp({ path: '/plan' });
    expect(screen.getAllByText('For your phase')).toHaveLength(3);
  });

  test('in the starting phase, the prescriber advice names no zone', async () => {
    await renderApp({ path: '/plan', demo: 'starting' });
    expect(screen.getByText(/^Get in touch/)).not.toHaveTextContent(/zone/);
  });

  test('below the range, says to talk to the prescriber about unintended loss', async () => {
    await renderApp({ path: '/plan', demo: 'belowRange' });
    expect(screen.getByText(/keep losing weight without meaning to/)).toBeOnTheScreen();
  });
});

describe('weekly insights', () => {
  test('Habits shows the latest finished week', async () => {
    await renderApp({ path: '/habits', demo: 'stable' });
    expect(screen.getByText('Week of 28 Dec 2026')).toBeOnTheScreen();
  });

  test('VoiceOver reads a figure after its label, with its scale', async () => {
    await renderApp({ path: '/weekly-insights', demo: 'stable' });
    expect(screen.getAllByLabelText(/^Food noise: [\d.]+ of 10$/)).not.toHaveLength(0);
  });

  test('a week with under three logged days reads "Not enough data"', async () => {
    await renderApp({ path: '/weekly-insights', demo: 'fewLogs' });
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });
});

test('the method screen states the zones in the user’s unit', async () => {
  await renderApp({ path: '/method', demo: 'pounds' });
  expect(screen.getByText('Green · 151.9 to 158.1 lb')).toBeOnTheScreen();
});
