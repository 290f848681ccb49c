import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '@/__tests__/support/renderApp';

async function renderReport(options = {}) {
  const sharePdf = jest.fn().mockResolvedValue(undefined);
  const services = { documents: { sharePdf } };
  const controls = { premium: 'true' };
  await renderApp({ path: '/report', demo: 'stable', controls, services, ...options });
  return sharePdf;
}

test('acceptance 11: a premium user shares a 90-day report with every section', async () => {
  const sharePdf = await renderReport();
  await pressControl('90 days', 'radio');
  await pressControl('Create PDF');
  const [fileName, html] = sharePdf.mock.calls[0];
  expect(fileName).toBe('Evenkeel report 2027-01-10.pdf');
  expect(html).toMatch(
    /13 Oct 2026 to 10 Jan 2027.*<svg.*Days in each zone.*Food noise.*Check-in averages.*not medical advice/s,
  );
});

test('a free user reads the summary', async () => {
  await renderReport({ controls: {} });
  expect(screen.getByText(/^Semaglutide, started/)).toBeOnTheScreen();
});

test('a free user is offered Premium in place of the PDF', async () => {
  await renderReport({ controls: {} });
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
  await pressControl('See Premium');
  expect(screen).toHavePathname('/paywall');
});

test('a cleared section is left out', async () => {
  const sharePdf = await renderReport();
  await pressControl('Food noise', 'checkbox');
  await pressControl('Create PDF');
  expect(sharePdf.mock.calls[0][1]).not.toContain('Food noise');
});

test('a custom range sets the period', async () => {
  await renderReport();
  await pressControl('Custom', 'radio');
  await typeText('To', '1 Dec 2026');
  expect(screen.getByText('13 Oct 2026 to 1 Dec 2026')).toBeOnTheScreen();
});

test('an end date before the start date moves the start date', async () => {
  await renderReport();
  await pressControl('Custom', 'radio');
  await typeText('To', '1 Oct 2026');
  expect(screen.getByText('1 Oct 2026')).toBeOnTheScreen();
});

test('a period without weights offers a weigh-in', async () => {
  await renderReport({ demo: 'empty' });
  await pressControl('Weigh in');
  expect(screen).toHavePathname('/weigh-in');
});

test('a failure to print is shown', async () => {
  const sharePdf = await renderReport();
  sharePdf.mockRejectedValue(new Error('No space'));
  await pressControl('Create PDF');
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
});
