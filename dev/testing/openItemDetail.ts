import { screen } from '@testing-library/react-native';

import type { IsoDate, Item } from '@/domain/item';

import { pressControl, renderApp, type RenderedApp, TIMEOUT } from './renderApp';

type ItemSeed = NonNullable<Parameters<typeof renderApp>[0]>[number];

export interface OpenedItem extends RenderedApp {
  /** Reads the item as it is stored now. */
  getItem(): Promise<Item | null>;
}

/** Renders the app with one item, and opens that item from the Items tab. */
export async function openItemDetail(fields: ItemSeed, today?: IsoDate): Promise<OpenedItem> {
  const app = await renderApp([fields], today);
  await pressControl('Items');
  await pressControl(new RegExp(`^${fields.name},`));
  await screen.findByLabelText('Edit', {}, TIMEOUT);
  return { ...app, getItem: () => app.userServices.items.getItem(app.createdItems[0]?.id ?? '') };
}
