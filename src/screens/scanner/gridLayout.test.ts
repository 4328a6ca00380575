import { createGridLayout, getIndexAfterMove } from './gridLayout';

const layout = createGridLayout(324);

test('starts the second row with the fourth tile', () => {
  expect(layout.getPosition(3)).toEqual({ x: 0, y: 153 });
});

test('drops a tile on the nearest position', () => {
  expect(layout.getNearestIndex({ x: 130, y: 140 }, 9)).toBe(4);
});

test('drops a tile that was dragged past the end on the last position', () => {
  expect(layout.getNearestIndex({ x: 900, y: 900 }, 5)).toBe(4);
});

test('shifts the tiles that a move passes', () => {
  expect([0, 1, 2, 3].map((index) => getIndexAfterMove(index, { fromIndex: 2, toIndex: 0 }))).toEqual([1, 2, 0, 3]);
});
