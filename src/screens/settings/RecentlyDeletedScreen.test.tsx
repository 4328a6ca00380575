import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('tells two passports apart by holder and expiry', async () => {
  const passport = { name: 'Passport', category: 'passport', deleted: true } as const;
  await renderApp([
    { ...passport, holderName: 'Anna', nextDate: '2031-05-01' },
    { ...passport, holderName: 'Ben', nextDate: '2029-09-01' },
  ]);

  await pressControl('Settings');
  await pressControl(/^Recently deleted/);

  expect(await screen.findByText(/^Anna · Until 1 May 2031/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Erase Passport (Ben) now')).toBeOnTheScreen();
});
