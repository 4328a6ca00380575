// Guards patches/@shopify+flash-list: the race that it fixes cannot be timed through the component.
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';

test('ignores the measurement of a row that the data no longer has', () => {
  const props = { renderItem: null, getItemType: (row: { type: string }) => row.type };
  const manager = new RecyclerViewManager({ ...props, data: [{ type: 'header' }, { type: 'item' }] });
  const measurements = [0, 1].map((index) => ({ index, dimensions: { width: 350, height: 60 } }));
  manager.updateLayoutParams({ width: 350, height: 600 }, 0);
  manager.modifyChildrenLayout(measurements, 2);

  manager.updateProps({ ...props, data: [{ type: 'header' }] });
  manager.modifyChildrenLayout(measurements, 1);

  expect(manager.getChildContainerDimensions().height).toBe(60);
});
