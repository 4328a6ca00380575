import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  PagedListCard,
  Row,
  Screen,
  Section,
  useSheets,
} from '@/components/design-system';
import { SUBJECT_ICONS } from '@/components/household/SubjectLinks';
import { useBulkUpdate } from '@/components/household/useBulkUpdate';
import { ItemRow } from '@/components/items/ItemRow';
import { LoadedItems } from '@/components/items/LoadedItems';
import { useOpenItem } from '@/components/items/useOpenItem';
import {
  buildRenamePatch,
  listMissingCategories,
  listPaidItems,
  splitSubjectItems,
} from '@/domain/household/subjectPage';
import { listChecklistEntries } from '@/domain/household/tasks';
import type { Category, Item } from '@/domain/item';
import { getSubjectKey, type Subject, SUBJECT_FIELDS } from '@/domain/subjects';
import { buildCategorySuggestion } from '@/domain/suggestions';
import { useSubjects } from '@/hooks/items/useSubjects';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { Checklist, describeProgress, useChecklistStart } from './Checklist';
import { RenameSheet } from './RenameSheet';
import { SubjectCard } from './SubjectCard';

export function SubjectScreen({ route: { params } }: ScreenProps<'Subject'>): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();
  const updateItems = useBulkUpdate();
  const subjects = useSubjects(params.kind);
  // The page shows the first of its keys that has items, so it follows both a rename and its Undo.
  const [renamedKeys, setRenamedKeys] = useState<string[]>([]);
  const [subject] = [params.subjectKey, ...renamedKeys].flatMap((subjectKey) =>
    subjects.filter(({ key }) => key === subjectKey),
  );

  function saveName(items: Item[], name: string): Promise<void> {
    setRenamedKeys((keys) => [...keys, getSubjectKey(name)]);
    return updateItems(
      items,
      (item) => buildRenamePatch(item, params.kind, name),
      t('household.selection.changed', { count: items.length }),
    );
  }

  return (
    <LoadedItems>
      {() =>
        subject ? (
          <Screen
            scrollTitle={subject.name}
            trailing={
              <IconButton
                icon="pencil-outline"
                label={t('household.subjects.rename')}
                onPress={() => openSheet((close) => <RenameSheet subject={subject} onSave={saveName} close={close} />)}
              />
            }
          >
            <SubjectCard subject={subject} />
            <SubjectItems subject={subject} />
            <AdditionSection subject={subject} />
          </Screen>
        ) : (
          <Screen>
            <EmptyState
              icon={SUBJECT_ICONS[params.kind]}
              tint="neutral"
              title={t('household.subjects.goneTitle')}
              message={t('household.subjects.goneMessage')}
            />
          </Screen>
        )
      }
    </LoadedItems>
  );
}

function SubjectItems({ subject: { kind, items } }: { subject: Subject<Item> }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const openItem = useOpenItem();
  const newCard = useChecklistStart('new_card');
  const paidItems = kind === 'paymentMethod' ? listPaidItems(items, today) : [];
  const entries = kind === 'paymentMethod' ? listChecklistEntries(items, 'new_card', today) : [];
  const isChecklistOpen = entries.some(({ isDone }) => !isDone);
  const listedItems = new Set(isChecklistOpen ? entries.map(({ item }) => item) : []);
  const sections = splitSubjectItems(
    items.filter((item) => !listedItems.has(item)),
    today,
  );

  function renderSection(title: string, sectionItems: Item[]): ReactElement | null {
    if (sectionItems.length === 0) return null;
    return (
      <Section title={title}>
        <PagedListCard
          rows={sectionItems}
          renderRow={(item) => (
            <ItemRow key={item.id} item={item} today={today} subjectKind={kind} onPress={openItem} />
          )}
        />
      </Section>
    );
  }

  return (
    <>
      {isChecklistOpen && <Checklist kind="new_card" entries={entries} />}
      {!isChecklistOpen && paidItems.length > 0 && (
        <ListCard>
          <ListRow
            icon={entries.length > 0 ? 'credit-card-check-outline' : 'credit-card-refresh-outline'}
            tint={entries.length > 0 ? 'green' : 'coral'}
            title={t('household.subjects.newCard')}
            subtitle={entries.length > 0 ? describeProgress(t, entries) : t('household.subjects.newCardHint')}
            onPress={() => newCard.run(paidItems)}
          />
        </ListCard>
      )}
      {renderSection(t('household.subjects.needsYou'), sections.needsAttention)}
      {renderSection(t('household.subjects.inOrder'), sections.inOrder)}
      {renderSection(t('household.subjects.ended'), sections.ended)}
    </>
  );
}

function AdditionSection({ subject }: { subject: Subject<Item> }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const categories = listMissingCategories(subject, useToday());
  const subjectFields = { [SUBJECT_FIELDS[subject.kind]]: subject.name };

  function addItem(category: Category): void {
    const name = category === 'payment_card' ? subject.name : t(`common.categories.${category}`);
    navigation.navigate('ItemEditor', {
      initialFields: { ...buildCategorySuggestion(category, name), ...subjectFields },
    });
  }

  function addOtherItem(): void {
    const kind = ({ person: 'document', vehicle: 'vehicle', paymentMethod: 'payment' } as const)[subject.kind];
    navigation.navigate('ItemEditor', { initialFields: { kind, ...subjectFields } });
  }

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        key={label}
        variant="secondary"
        icon="plus"
        label={label}
        onPress={onPress}
        style={{ flexGrow: 1, maxWidth: '100%' }}
      />
    );
  }

  return (
    <Section title={t('common.add')}>
      <Row wrap gap="sm">
        {categories.map((category) => renderButton(t(`common.categories.${category}`), () => addItem(category)))}
        {renderButton(t('common.categories.other'), addOtherItem)}
      </Row>
    </Section>
  );
}
