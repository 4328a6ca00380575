// Guards patches/@shopify+flash-list: the races that it fixes cannot be timed through the component.
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';
import { RenderStackManager } from '@shopify/flash-list/dist/recyclerview/RenderStackManager';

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

test('renders no index that the data no longer has', () => {
  const manager = new RenderStackManager();
  const getType = (id: string) => (id.startsWith('header') ? 'header' : 'item');
  function renderRows(ids: string[], visibleIndices: number[]) {
    manager.sync(
      (index) => ids[index],
      (index) => getType(ids[index]),
      visibleIndices,
      ids.length,
    );
  }
  renderRows(['header 2', 'header 3', 'rent', 'gym'], [1, 2, 3]);

  renderRows(['header 1', 'gym'], [0]);

  expect([...manager.getRenderStack().values()].map(({ index }) => index).sort()).toEqual([0, 1]);
});
