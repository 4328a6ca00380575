import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createLocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/useLocalizer';

import { Button } from './Button';
import { DialogProvider, useDialogs } from './Dialogs';
import { Sheet, SheetsHiddenContext } from './Sheet';

const LOCALIZER = createLocalizer({ language: 'en', locale: 'en', firstWeekday: 1 });

function DeleteButton({ onAnswer }) {
  const { confirm } = useDialogs();
  return <Button label="Delete" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAnswer)} />;
}

function Fixture({ onAnswer = jest.fn(), isOtherSheetOpen = false, isLocked = false }) {
  return (
    <LocalizerContext value={LOCALIZER}>
      <SheetsHiddenContext value={isLocked}>
        <DialogProvider>
          <DeleteButton onAnswer={onAnswer} />
          <Sheet visible={isOtherSheetOpen} title="Filters" onClose={jest.fn()} />
        </DialogProvider>
      </SheetsHiddenContext>
    </LocalizerContext>
  );
}

async function pressButton(label) {
  await userEvent.press(screen.getByLabelText(label));
}

afterEach(() => jest.restoreAllMocks());

test('a confirmation resolves on Android, whose Modal reports no dismissal', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onAnswer = jest.fn();
  await render(<Fixture onAnswer={onAnswer} />);
  await pressButton('Delete');

  await pressButton('Yes');

  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('a double tap asks once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(<Fixture />);
  await pressButton('Delete');
  await pressButton('Delete');

  await pressButton('Yes');

  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a dialog waits until another sheet has closed', async () => {
  await render(<Fixture isOtherSheetOpen />);
  await pressButton('Delete');
  expect(screen.queryByText('Sure?')).toBeNull();

  await screen.rerender(<Fixture />);

  expect(await screen.findByText('Sure?')).toBeOnTheScreen();
});

test('a sheet is hidden while the app is locked', async () => {
  await render(<Fixture isOtherSheetOpen isLocked />);

  expect(screen.queryByText('Filters')).toBeNull();
});
