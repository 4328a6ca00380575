import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PaymentCardBanner } from '@/components/attachments/PaymentCardBanner';
import { StagedPdfCard } from '@/components/attachments/StagedPdfCard';
import { Button, ListCard, ListRow, Screen, SubmitButton, useSnackbar } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { isScannable } from '@/domain/cardNumbers';
import type { Item, ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';
import { buildFormPatch, canCorrectReimbursement, type FormEdit, isPriceReplaced } from '@/domain/itemForm/formPatch';
import { getFieldsForNextItem, selectFields } from '@/domain/itemForm/selections';
import { toItemFields } from '@/domain/itemForm/values';
import type { ScanResult } from '@/domain/scanning/types';
import { useStagedPdf } from '@/hooks/attachments/useStagedPdf';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useHaptics } from '@/hooks/useHaptics';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { StackNavigation } from '@/navigation/routes';

import { IdentityFields } from './IdentityFields';
import { KindField } from './KindField';
import { MainFields } from './MainFields';
import { OptionalFields } from './OptionalFields';
import { PriceChangeFields } from './PriceChangeFields';
import { PriceFields } from './PriceFields';
import { useItemForm } from './useItemForm';
import { useOverdueQuestion } from './useOverdueQuestion';

interface ItemEditorProps {
  /** Null creates an item. */
  item: Item | null;
  initialFields?: Partial<ItemFields>;
  scan?: ScanResult;
}

const TOP_FIELD_NAMES = ['amountText', 'name', 'documentNumber'];

export function ItemEditor({ item, initialFields = {}, scan }: ItemEditorProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { t } = useLocalizer();
  const today = useToday();
  const form = useItemForm({ item, initialFields, onSubmit: saveItem, onInvalid: revealErrors });
  const { createItem, updateItem } = useItemWriter();
  const { confirmDeletion, deleteItem } = useItemCommands();
  const { attachToItem } = useStagedPdf(scan?.pdf ?? undefined);
  const { allowExit } = useDiscardConfirmation(form.isDirty || scan !== undefined);
  const askAboutOverdueCharges = useOverdueQuestion(item);
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const mainFieldsOffset = useRef(0);
  const addsAnother = useRef(false);
  // Set once the item exists, so that saving again after its scan failed to attach creates no second item.
  const createdItemId = useRef<string | null>(null);
  const isDocument = form.values.kind === 'document';

  const applyScan = useEffectEvent(({ fields }: ScanResult) =>
    form.onChange(selectFields(form.values, fields, form.locale)),
  );
  useEffect(() => scan && applyScan(scan), [scan]);

  async function storeItem(edit: FormEdit): Promise<Item> {
    if (item) return updateItem(item.id, (current) => buildFormPatch(current, edit, today));
    const fields = toItemFields(edit.values, edit.locale);
    if (createdItemId.current) return updateItem(createdItemId.current, fields);
    const createdItem = await createItem(buildItemFields({ ...initialFields, ...fields }));
    createdItemId.current = createdItem.id;
    return createdItem;
  }

  async function saveItem(edit: FormEdit): Promise<void> {
    Keyboard.dismiss();
    const answeredEdit = await askAboutOverdueCharges(edit);
    if (answeredEdit === null) return;
    const savedItem = await storeItem(answeredEdit);
    if (isScannable(savedItem)) await attachToItem(savedItem.id);
    haptics.confirmAction();
    allowExit();
    if (item) return navigation.goBack();
    if (!addsAnother.current) return navigation.replace('ItemDetail', { itemId: savedItem.id });
    showSnackbar({ message: t('items.editor.saved', { name: savedItem.name }) });
    const categoryName = t(`common.categories.${savedItem.category}`);
    navigation.replace('ItemEditor', { initialFields: getFieldsForNextItem(savedItem, categoryName) });
  }

  function openScanner(): void {
    navigation.navigate('Scanner', { editorFields: toItemFields(form.values, form.locale) });
  }

  function submitForm(isSeries: boolean): void {
    if (form.isSubmitting) return;
    addsAnother.current = isSeries;
    form.submit();
  }

  function revealErrors(fieldNames: string[]): void {
    Keyboard.dismiss();
    const isAtTop = fieldNames.some((name) => TOP_FIELD_NAMES.includes(name));
    if (isAtTop || fieldNames.includes('nextDate'))
      scrollRef.current?.scrollTo({ y: isAtTop ? 0 : mainFieldsOffset.current });
  }

  async function handleDelete(existingItem: Item): Promise<void> {
    if (!(await confirmDeletion(existingItem))) return;
    deleteItem(existingItem, () => {
      allowExit();
      navigation.popToTop();
    });
  }

  // A field in a folded group can be far from the visible part, so its error is repeated above the button.
  const [otherError] = Object.entries(form.errors).flatMap(([name, message]) =>
    name === 'nextDate' || TOP_FIELD_NAMES.includes(name) ? [] : t('items.errors.checkFields', { message }),
  );
  const submission = { ...form, submit: () => submitForm(false), errorMessage: form.errorMessage ?? otherError };

  const scanCard = !item && !scan?.pdf && isScannable(form.values) && (
    <ListCard>
      <ListRow
        icon="line-scan"
        tint="coral"
        title={t(isDocument ? 'items.editor.scanTitle' : 'items.editor.scanBillTitle')}
        subtitle={t(isDocument ? 'items.editor.scanMessage' : 'items.editor.scanBillMessage')}
        onPress={openScanner}
      />
    </ListCard>
  );

  return (
    <Screen
      title={t(item ? 'items.editor.editTitle' : 'items.editor.newTitle')}
      backButton="close"
      scrollRef={scrollRef}
      footer={
        <>
          <SubmitButton form={submission} label={t('common.save')} />
          {!item && (
            <Button compact variant="text" label={t('items.editor.saveAndAdd')} onPress={() => submitForm(true)} />
          )}
        </>
      }
    >
      <KindField {...form} />
      {scan?.pdf &&
        (isScannable(form.values) ? <StagedPdfCard pdf={scan.pdf} onRedo={openScanner} /> : <PaymentCardBanner />)}
      {isDocument && scanCard}
      {!isDocument && <PriceFields {...form} />}
      {item && isPriceReplaced(form) && <PriceChangeFields {...form} />}
      <IdentityFields {...form} isNew={!item} />
      <View onLayout={(event) => (mainFieldsOffset.current = event.nativeEvent.layout.y)}>
        <MainFields {...form} ownerId={item?.ownerId ?? null} />
      </View>
      {!isDocument && scanCard}
      <OptionalFields {...form} canCorrectReimbursement={!!item && canCorrectReimbursement(item, form, today)} />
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
