import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';
import { eraseItem } from '@/services/items/eraseItem';

export function useEraseItem(): (item: Item) => Promise<void> {
  const { api } = useAppServices();
  const userServices = useUserServices();
  return (item) => eraseItem({ ...userServices, api }, item);
}
