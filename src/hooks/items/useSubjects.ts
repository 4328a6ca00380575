import { useMemo } from 'react';

import type { Item } from '@/domain/item';
import { listSubjects, type Subject, type SubjectKind } from '@/domain/subjects';

import { useItems } from './useItems';

export function useSubjects(kind: SubjectKind): Subject<Item>[] {
  const { data: items } = useItems();
  return useMemo(() => listSubjects(items ?? [], kind), [items, kind]);
}

/** The existing people, plates or payment methods, for a field to offer. */
export function useSubjectNames(kind: SubjectKind): string[] {
  return useSubjects(kind).map(({ name }) => name);
}
