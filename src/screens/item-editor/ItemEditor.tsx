import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StagedPdfCard } from '@/components/attachments/StagedPdfCard';
import { Button, ListCard, ListRow, Screen, SubmitButton } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import type { Item, ItemKind } from '@/domain/item';
import { selectScannedFields } from '@/domain/itemForm';
import type { ScanResult } from '@/domain/scanning/types';
import { useStagedPdf } from '@/hooks/attachments/useStagedPdf';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';

import { IdentityFields } from './IdentityFields';
import { KindField } from './KindField';
import { MainFields } from './MainFields';
import { OptionalFields } from './OptionalFields';
import { PriceFields } from './PriceFields';
import { type ItemFormResult, useItemForm } from './useItemForm';

interface ItemEditorProps {
  /** Null creates an item. */
  item: Item | null;
  initialKind?: ItemKind;
  scan?: ScanResult;
}

/** The fields that can be invalid and that a small screen shows only after scrolling. */
const LOWER_FIELD_NAMES = ['nextDate', 'startDate', 'lastPaymentDate', 'notes'];

export function ItemEditor({ item, initialKind = 'payment', scan }: ItemEditorProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { t } = useLocalizer();
  const form = useItemForm({ item, initialKind, onSubmit: saveItem, onInvalid: revealErrors });
  const { createItem, updateItem } = useItemWriter();
  const { confirmDeletion, deleteItem } = useItemCommands();
  const { attachToItem } = useStagedPdf(scan?.pdf);
  const { allowExit } = useDiscardConfirmation(form.isDirty || scan !== undefined);
  const haptics = useHaptics();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const mainFieldsOffset = useRef(0);
  // Set once the item exists, so that saving again after its scan failed to attach creates no second item.
  const createdItemId = useRef<string | null>(null);
  const isDocument = form.values.kind === 'document';

  const applyScan = useEffectEvent(({ fields }: ScanResult) => form.onChange(selectScannedFields(form.values, fields)));
  useEffect(() => scan && applyScan(scan), [scan]);

  async function storeItem({ fields, editedFields }: ItemFormResult): Promise<string> {
    const existingItemId = item?.id ?? createdItemId.current;
    if (existingItemId) return (await updateItem(existingItemId, editedFields)).id;
    createdItemId.current = (await createItem(fields)).id;
    return createdItemId.current;
  }

  async function saveItem(result: ItemFormResult): Promise<void> {
    Keyboard.dismiss();
    const itemId = await storeItem(result);
    await attachToItem(itemId);
    haptics.confirmAction();
    allowExit();
    if (item) navigation.goBack();
    else navigation.replace('ItemDetail', { itemId });
  }

  function revealErrors(fieldNames: string[]): void {
    Keyboard.dismiss();
    if (fieldNames.some((name) => !LOWER_FIELD_NAMES.includes(name))) scrollRef.current?.scrollTo({ y: 0 });
    else if (fieldNames.includes('nextDate')) scrollRef.current?.scrollTo({ y: mainFieldsOffset.current });
    else scrollRef.current?.scrollToEnd();
  }

  async function handleDelete(existingItem: Item): Promise<void> {
    if (!(await confirmDeletion(existingItem)) || !(await deleteItem(existingItem))) return;
    allowExit();
    navigation.popToTop();
  }

  return (
    <Screen
      title={t(item ? 'items.editor.editTitle' : 'items.editor.newTitle')}
      backButton="close"
      scrollRef={scrollRef}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <KindField {...form} />
      {scan && <StagedPdfCard pdf={scan.pdf} />}
      {isDocument && !item && !scan && (
        <ListCard>
          <ListRow
            icon="line-scan"
            tint="coral"
            title={t('items.editor.scanTitle')}
            subtitle={t('items.editor.scanMessage')}
            onPress={() => navigation.navigate('Scanner', { returnsToEditor: true })}
          />
        </ListCard>
      )}
      {!isDocument && <PriceFields {...form} />}
      <IdentityFields {...form} showsSuggestions={!item} />
      <View onLayout={(event) => (mainFieldsOffset.current = event.nativeEvent.layout.y)}>
        <MainFields {...form} ownerId={item?.ownerId ?? null} />
      </View>
      <OptionalFields {...form} />
      {item && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('items.editor.deleteItem')}
          onPress={() => handleDelete(item)}
        />
      )}
    </Screen>
  );
}
