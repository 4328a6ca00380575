import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('adding a missing passport fills in the traveller as its holder', async () => {
  await renderApp([{ name: 'Bank card', category: 'payment_card', holderName: 'Mia', nextDate: '2027-02-28' }]);
  await pressControl('Calendar');
  await pressControl('Trip check');
  await pressControl(/^Departure/);
  await pressControl(/^Return/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Mia' }));

  await pressControl(/^No document found/);

  expect(await screen.findByLabelText('Holder')).toHaveDisplayValue('Mia');
});
