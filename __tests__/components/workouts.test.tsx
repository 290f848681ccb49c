import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  TODAY,
} from '@/__tests__/support/renderApp';
import { t } from '@/lib/i18n';

const SECOND = 1000;

async function startWorkout(options = {}) {
  const app = await renderApp({ path: '/habits', ...options });
  await pressControl('Workouts');
  await pressControl(/Chair start/);
  await pressControl('Start workout');
  return app;
}

/** Moves the clock without running timers, as while the phone is locked, then runs one refresh. */
async function suspendFor(seconds) {
  jest.setSystemTime(Date.now() + seconds * SECOND);
  await advanceTime(200);
}

async function readActivities(storage) {
  return (await readCollections(storage)).activities;
}

function getVideoPlayer() {
  return screen.getByTestId('video', { includeHiddenElements: true }).props.player;
}

describe('library', () => {
  test('marks nine routines as Premium for a free user', async () => {
    await renderApp({ path: '/workouts' });
    expect(screen.getAllByText(/Premium/)).toHaveLength(9);
  });

  test('a link to the player does not bypass Premium', async () => {
    await renderApp({ path: '/workout-player?id=full-body' });
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start workout' })).toBeNull();
  });

  test('a subscriber can start a Premium routine', async () => {
    await renderApp({ path: '/workout?id=full-body', controls: { premium: 'true' } });
    await pressControl('Start workout');
    expect(screen.getByText('1 of 25 · 25:00 left')).toBeOnTheScreen();
  });

  test.each(['/workout?id=x', '/workout-player?id=x', '/exercise?id=toString'])(
    '%s is not found',
    async (path) => {
      await renderApp({ path });
      expect(screen.getByText(t('system.notFound.title'))).toBeOnTheScreen();
    },
  );
});

describe('timer', () => {
  test('is correct after the phone was locked', async () => {
    await startWorkout();
    await suspendFor(150);
    expect(screen.getByRole('heading', { name: 'Seated overhead press' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Go, 30 seconds left')).toBeOnTheScreen();
  });

  test('stops while paused', async () => {
    await startWorkout();
    await pressControl('Pause');
    await suspendFor(600);
    await pressControl('Resume');
    expect(screen.getByLabelText('Ready, 20 seconds left')).toBeOnTheScreen();
  });

  test('Skip starts the work', async () => {
    await startWorkout();
    await pressControl('Skip');
    expect(screen.getByLabelText('Go, 40 seconds left')).toBeOnTheScreen();
  });

  test('pauses while the instructions are open', async () => {
    await startWorkout();
    await pressControl('How to');
    expect(screen.getByText('Lift only your heels, one at a time.')).toBeOnTheScreen();
    await suspendFor(60);
    await pressControl('Done');
    expect(screen.getByLabelText('Paused, 20 seconds left')).toBeOnTheScreen();
  });

  test('ticks in each of the last three seconds', async () => {
    const haptics = { playTick: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() };
    await startWorkout({ services: { haptics } });
    for (let second = 0; second < 21; second += 1) await advanceTime(SECOND);
    expect(haptics.playTick).toHaveBeenCalledTimes(3);
  });
});

describe('demo', () => {
  test('loops without stopping other audio', async () => {
    await startWorkout();
    expect(getVideoPlayer()).toMatchObject({
      playing: true,
      loop: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  test('pauses with the workout', async () => {
    await startWorkout();
    await pressControl('Pause');
    expect(getVideoPlayer().playing).toBe(false);
  });

  test('resumes when the app returns to the foreground', async () => {
    await startWorkout();
    getVideoPlayer().pause();
    const [, notifyListener] = jest.mocked(AppState.addEventListener).mock.lastCall;
    act(() => notifyListener('active'));
    expect(getVideoPlayer().playing).toBe(true);
  });
});

describe('logging', () => {
  test('finishing logs the workout once, on the day it started', async () => {
    const { storage } = await startWorkout({ now: `${TODAY}T23:58` });
    await suspendFor(3600);
    await advanceTime(5 * SECOND);
    expect(await readActivities(storage)).toMatchObject([
      { type: 'workout', workoutId: 'chair-start', minutes: 5, date: TODAY },
    ]);
  });

  test('skipping every interval logs nothing', async () => {
    const { storage } = await startWorkout();
    for (let index = 0; index < 10; index += 1) await pressControl('Skip');
    expect(screen.getByText('Too short to log')).toBeOnTheScreen();
    expect(await readActivities(storage)).toEqual([]);
  });

  test('leaving early offers to log the minutes done', async () => {
    const { storage } = await startWorkout();
    await suspendFor(130);
    await pressControl('End workout');
    await pressControl('Log 2 minutes');
    expect(await readActivities(storage)).toMatchObject([{ minutes: 2 }]);
  });

  test('leaving without logging returns to the routine', async () => {
    const { storage } = await startWorkout();
    await suspendFor(130);
    await pressControl('End workout');
    await pressControl('Leave without logging');
    expect(screen).toHavePathname('/workout');
    expect(await readActivities(storage)).toEqual([]);
  });

  test('cancelling the question continues the workout', async () => {
    await startWorkout();
    await suspendFor(130);
    await pressControl('End workout');
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a failed write can be retried', async () => {
    const { storage } = await startWorkout();
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await suspendFor(300);
    expect(screen.getByText('5 minutes to log')).toBeOnTheScreen();
    setItem.mockRestore();
    await pressControl('Try again');
    expect(screen.getByText('5 minutes logged')).toBeOnTheScreen();
  });
});

describe('after the app was terminated', () => {
  /** Plays 130 seconds, runs `finish`, and launches the app again at `now`. */
  async function relaunchAfterWorkout({ finish = async () => {}, now = `${TODAY}T21:00` } = {}) {
    const { storage, unmount } = await startWorkout();
    await suspendFor(130);
    await finish();
    unmount();
    return renderApp({ path: '/habits', demo: null, storage, now });
  }

  test('the workout continues paused where it was', async () => {
    await relaunchAfterWorkout();
    await pressControl('Continue workout');
    expect(screen.getByText('3 of 5 · 2:50 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('a continued workout logs the minutes from both launches', async () => {
    const { storage } = await relaunchAfterWorkout();
    await pressControl('Continue workout');
    await pressControl('Resume');
    await suspendFor(300);
    expect(await readActivities(storage)).toMatchObject([{ minutes: 5 }]);
  });

  test('on a later day the minutes are logged to the day they were played', async () => {
    const { storage } = await relaunchAfterWorkout({ now: '2027-01-12T09:00' });
    expect(screen.queryByText('Continue workout')).toBeNull();
    await pressControl('Log 2 minutes');
    expect(await readActivities(storage)).toMatchObject([{ minutes: 2, date: TODAY }]);
  });

  test('Start workout begins at the first exercise', async () => {
    await relaunchAfterWorkout();
    for (const name of ['Workouts', /Chair start/, 'Start workout']) await pressControl(name);
    expect(screen.getByText('1 of 5 · 5:00 left')).toBeOnTheScreen();
  });

  test('the offer can be dismissed', async () => {
    await relaunchAfterWorkout();
    await pressControl(/Dismiss.*Unfinished workout/);
    expect(screen.queryByText('Unfinished workout')).toBeNull();
  });

  test.each(['Log 2 minutes', 'Leave without logging'])('"%s" leaves no offer', async (choice) => {
    const finish = async () => {
      await pressControl('End workout');
      await pressControl(choice);
    };
    await relaunchAfterWorkout({ finish });
    expect(screen.queryByText('Unfinished workout')).toBeNull();
  });
});
