import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/__tests__/support/renderApp';

async function renderExport(demo = 'oneMonth') {
  const shareCsv = jest.fn().mockResolvedValue(undefined);
  await renderApp({ path: '/export', demo, services: { documents: { shareCsv } } });
  return shareCsv;
}

test('a free user exports everything', async () => {
  const shareCsv = await renderExport();
  await pressControl('Export everything');
  expect(shareCsv).toHaveBeenCalledWith(
    'Evenkeel records 2027-01-10.csv',
    expect.stringMatching(/Measurements.*Food noise.*Profile/s),
  );
});

test('a row exports one log', async () => {
  const shareCsv = await renderExport();
  await pressControl(/Check-ins/);
  expect(shareCsv).toHaveBeenCalledWith(
    'Evenkeel check-ins 2027-01-10.csv',
    expect.stringMatching(/^\uFEFFDate,Mood/),
  );
});

test('an empty log cannot be exported', async () => {
  await renderExport('empty');
  expect(screen.getAllByText('Nothing logged yet')).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /Check-ins/ })).toBeNull();
});
