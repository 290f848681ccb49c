import { logWeight, tapIntensity } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';

for (const demo of ['empty', 'stable', 'regaining', 'weekly', 'tenYears']) {
  test(`Habits, ${demo}`, async ({ page, capture }) => {
    await openPreview(page, '/habits', { demo });
    await capture(`habits-${demo}`, { height: 2200 });
  });
}

test('badges', async ({ page, capture }) => {
  await openPreview(page, '/habits', { demo: 'stable' });
  await getButton(page, 'Comeback badge, Earned').click();
  await capture('badge-earned');
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /100 days badge/ }).click();
  await capture('badge-locked');
  await getButton(page, 'Done').click();
  await getButton(page, 'See all 9').click();
  await capture('badges', { height: 1200 });
});

test('badges, all locked', async ({ page, capture }) => {
  await openPreview(page, '/habits', { demo: 'empty' });
  await getButton(page, 'See all 9').click();
  await capture('badges-locked', { height: 1200 });
});

test('streak row', async ({ page, capture }) => {
  const captureStreak = async (name) => {
    await page.getByRole('img', { name: /^Logged/ }).evaluate((strip) => {
      strip.scrollIntoView({ block: 'center' });
    });
    await capture(`streak-${name}`);
  };
  for (const demo of ['weekly', 'regaining', 'empty', 'stable']) {
    await openPreview(page, '/', { demo });
    await captureStreak(demo);
  }
  await openPreview(page, '/', { now: '2027-01-14T08:00' });
  await captureStreak('after-gap');
  await logWeight(page, '70.4');
  await captureStreak('return');
});

test('celebration', async ({ page, capture }) => {
  await openPreview(page, '/', { demo: 'empty' });
  await getButton(page, 'Food noise').click();
  await tapIntensity(page, 6);
  await page.getByRole('radio', { name: 'Habit' }).click();
  await page.getByRole('checkbox', { name: 'Boredom' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Badge earned')).toBeVisible();
  await capture('celebration-badge');
  await page.goto('/?now=2027-02-09T08:00');
  await expect(page.getByText('Milestone reached')).toBeVisible();
  await capture('celebration-milestone');
});

test('reminders', async ({ page, capture }) => {
  await openPreview(page, '/me', { demo: 'stable' });
  await getButton(page, 'Reminders').click();
  await capture('reminders-undetermined');
  await page.getByRole('switch', { name: 'Before your craving peak' }).click();
  await page.getByRole('checkbox', { name: 'Food noise on Sunday' }).click();
  await capture('reminders-granted');
});

test('reminders, denied and paused', async ({ page, capture }) => {
  await openPreview(page, '/me', { demo: 'empty', notifications: 'denied' });
  await page.getByRole('switch', { name: 'Pause weight tracking' }).click();
  await getButton(page, 'Reminders').click();
  await page.getByRole('switch', { name: 'Before your craving peak' }).click();
  await capture('reminders-denied');
});
