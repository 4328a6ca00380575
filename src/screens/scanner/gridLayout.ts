import { spacing } from '@/theme';

const COLUMN_COUNT = 3;
const GAP = spacing.md;
const A4_ASPECT_RATIO = 1.414;

export interface Point {
  x: number;
  y: number;
}

export interface GridLayout {
  tileSize: { width: number; height: number };
  getPosition(index: number): Point;
  /** Returns the index of the tile whose position is nearest to `point`. */
  getNearestIndex(point: Point, tileCount: number): number;
}

export interface Move {
  fromIndex: number;
  toIndex: number;
}

export function createGridLayout(gridWidth: number): GridLayout {
  const width = (gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const height = Math.round(width * A4_ASPECT_RATIO);
  return {
    tileSize: { width, height },
    getPosition: (index) => ({
      x: (index % COLUMN_COUNT) * (width + GAP),
      y: Math.floor(index / COLUMN_COUNT) * (height + GAP),
    }),
    getNearestIndex({ x, y }, tileCount) {
      const column = Math.min(COLUMN_COUNT - 1, Math.max(0, Math.round(x / (width + GAP))));
      const row = Math.max(0, Math.round(y / (height + GAP)));
      return Math.min(tileCount - 1, row * COLUMN_COUNT + column);
    },
  };
}

/** Returns the index that the tile at `index` has once `move` is applied. */
export function getIndexAfterMove(index: number, { fromIndex, toIndex }: Move): number {
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}
