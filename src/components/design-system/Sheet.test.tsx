import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createLocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/useLocalizer';

import { Sheet, SheetsHiddenContext } from './Sheet';

// The real Modal keeps its content until iOS reports the dismissal; the preset's mock drops it at once.
jest.unmock('react-native/Libraries/Modal/Modal');

const LOCALIZER = createLocalizer({ language: 'en', locale: 'en', firstWeekday: 1 });

function NestedSheets({ isLocked }) {
  return (
    <LocalizerContext value={LOCALIZER}>
      <SheetsHiddenContext value={isLocked}>
        <Sheet visible title="Renew" onClose={jest.fn()}>
          <Sheet visible title="Date" onClose={jest.fn()} />
        </Sheet>
      </SheetsHiddenContext>
    </LocalizerContext>
  );
}

/** Returns the native modals, the outermost first. */
function listModals() {
  return screen.container.queryAll(({ type }) => type === 'RCTModalHostView');
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await render(<NestedSheets isLocked={false} />);
  await screen.rerender(<NestedSheets isLocked />);
});

afterEach(() => jest.restoreAllMocks());

test('locking the app dismisses only the upper of two sheets at first', () => {
  expect(listModals().map(({ props }) => props.visible)).toEqual([true, false]);
});

test('the lower sheet is dismissed once the upper one is gone', async () => {
  await act(() => listModals()[1].props.onDismiss());

  expect(listModals().map(({ props }) => props.visible)).toEqual([false]);
});
