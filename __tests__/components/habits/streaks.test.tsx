import { fireEvent, screen } from '@testing-library/react-native';

import { createCheckIn, createDaily } from '@/__tests__/lib/core/insights/insightFixtures';
import { pressControl, readCollections, renderApp, TODAY } from '@/__tests__/support/renderApp';

const withCheckIns = (...daysAgoList) => ({
  checkIns: daysAgoList.map((daysAgo) => createCheckIn(daysAgo, 7)),
});

describe('Today', () => {
  test('acceptance 4: a return after two missed days is a welcomed comeback', async () => {
    await renderApp({ records: withCheckIns(7, 6, 5, 4, 3, 0) });
    expect(screen.getByText('Comeback: day 1')).toBeOnTheScreen();
    expect(screen.getByText('6 more for the badge')).toBeOnTheScreen();
    expect(screen.getByText('Welcome back. 1-day streak, best 5.')).toBeOnTheScreen();
  });

  test('shows the streak, its best and the logged days of this week', async () => {
    await renderApp({ records: withCheckIns(2, 1) });
    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
    expect(screen.getByText('Best 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Logged this week: Friday, Saturday')).toBeOnTheScreen();
  });

  test.each([
    [15, 'One log today starts a comeback.'],
    [16, 'One log today starts a new streak.'],
  ])('welcomes a user whose last log was %i days ago', async (daysAgo, expected) => {
    await renderApp({ records: withCheckIns(daysAgo) });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('leads with weeks for weekly weigh-ins', async () => {
    await renderApp({ demo: 'weekly' });
    expect(screen.getByText('22 weeks in a row')).toBeOnTheScreen();
  });

  test('offers a reminder to a new user', async () => {
    await renderApp();
    await pressControl('Set a reminder');
    expect(screen).toHavePathname('/reminders');
  });
});

describe('Habits', () => {
  test('shows both daily streaks', async () => {
    await renderApp({ path: '/habits', records: withCheckIns(7, 6, 5, 4, 3, 0) });
    expect(screen.getByLabelText(/^Logging streak: 1 day, best 5/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Comeback streak: 1 day, best 1/)).toBeOnTheScreen();
  });

  test('opens a check-in for a single missed day', async () => {
    await renderApp({ path: '/habits', records: withCheckIns(3, 2, 0) });
    await pressControl(/Forgot to log Sat 9 Jan/);
    expect(screen).toHavePathnameWithParams('/check-in?date=2027-01-09');
  });

  test.each([
    ['2027-01-09', '2027-01-09'],
    ['2027-02-30', TODAY],
  ])('a check-in opened for %s is saved to %s', async (date, expected) => {
    const { storage } = await renderApp({ path: `/check-in?date=${date}` });
    screen.getAllByRole('radio').forEach((option) => fireEvent.press(option));
    await pressControl('Save');
    expect((await readCollections(storage)).checkIns).toMatchObject([{ date: expected }]);
  });

  test('shows progress toward a locked badge', async () => {
    await renderApp({ path: '/habits', records: withCheckIns(...createDaily(11, 0, Number)) });
    await pressControl('One month badge, 12 of 30');
    expect(screen.getByText('Log something 30 days in a row.')).toBeOnTheScreen();
  });

  test('shows milestones of the current and an earlier phase', async () => {
    await renderApp({ path: '/habits', demo: 'stable' });
    for (const label of [
      'Recently stopped. 60 days. Reached: 30 days. Next: 90 days',
      'Earlier: Tapering. 60 days. Reached: 30 days',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('lists every badge for a link to an unknown one', async () => {
    await renderApp({ path: '/badge?code=unknown' });
    expect(screen.getByText('0 of 9 earned')).toBeOnTheScreen();
  });
});
