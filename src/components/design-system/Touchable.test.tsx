import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let startTime = 0;
beforeEach(() => {
  startTime += 10_000;
});

function buildControl(label, onPress, repeatable = false) {
  return (
    <Touchable key={label} label={label} onPress={onPress} repeatable={repeatable}>
      {null}
    </Touchable>
  );
}

function tapControl(label, { delayMs = 0, pageY = 700 } = {}) {
  return fireEvent.press(screen.getByLabelText(label), {
    timeStamp: startTime + delayMs,
    nativeEvent: { pageX: 200, pageY },
  });
}

test.each([
  ['at the same point after 399 ms', { delayMs: 399 }, 0],
  ['at the same point after 400 ms', { delayMs: 400 }, 1],
  ['one row lower after 100 ms', { delayMs: 100, pageY: 744 }, 1],
])('a tap %s on the control that replaced the first one', async (_title, secondTap, expectedCallCount) => {
  const undoImport = jest.fn();
  await render(buildControl('Import', jest.fn()));
  await tapControl('Import');
  await screen.rerender(buildControl('Undo import', undoImport));

  await tapControl('Undo import', secondTap);

  expect(undoImport).toHaveBeenCalledTimes(expectedCallCount);
});

test('a repeatable control accepts both taps of a double tap', async () => {
  const showNextMonth = jest.fn();
  await render(buildControl('Next month', showNextMonth, true));

  await tapControl('Next month');
  await tapControl('Next month', { delayMs: 100 });

  expect(showNextMonth).toHaveBeenCalledTimes(2);
});
