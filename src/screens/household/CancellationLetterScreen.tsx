import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/DateField';
import {
  Card,
  Column,
  EmptyState,
  FormTextField,
  ListCard,
  Screen,
  Section,
  SegmentedControl,
  SubmitButton,
  Text,
} from '@/components/design-system';
import { useBulkUpdate } from '@/components/household/useBulkUpdate';
import { LoadedItems } from '@/components/items/LoadedItems';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import {
  buildProviderPatch,
  createLetterSchema,
  getLetterDefaults,
  LETTER_FORMATS,
  LETTER_LIMITS,
  type LetterErrorCode,
  type LetterValues,
} from '@/domain/household/letterForm';
import type { Item } from '@/domain/item';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
import { useCancellationLetter } from '@/hooks/household/usePrintouts';
import { useTaskPatches } from '@/hooks/household/useTaskPatches';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { type Form, useForm } from '@/hooks/useForm';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function CancellationLetterScreen({ route }: ScreenProps<'CancellationLetter'>): ReactElement {
  const { t } = useLocalizer();
  const title = t('household.letter.title');

  function renderScreen(items: Item[]): ReactElement {
    const item = items.find(({ id }) => id === route.params.itemId);
    if (item) return <LetterForm item={item} />;
    return (
      <Screen title={title}>
        <EmptyState
          icon="file-question-outline"
          tint="neutral"
          title={t('items.detail.missingTitle')}
          message={t('items.detail.missingMessage')}
        />
      </Screen>
    );
  }

  return <LoadedItems title={title}>{renderScreen}</LoadedItems>;
}

function LetterForm({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const user = useOptionalUser();
  const { postalAddress, updateSettings } = useSettings();
  const { updateItem } = useItemWriter();
  const updateItems = useBulkUpdate();
  const { buildAddition } = useTaskPatches();
  const { writeLetter, sendLetter } = useCancellationLetter(item);
  const [openedItem] = useState(item);
  const form = useForm({
    schema: createLetterSchema(today),
    defaultValues: getLetterDefaults(item, { name: user?.displayName ?? '', address: postalAddress ?? '' }, today),
    describeIssue: (code) => t(`household.letter.${code as LetterErrorCode}`),
    async onSubmit(values) {
      await updateItem(item.id, buildProviderPatch(values, openedItem));
      if (values.senderAddress !== '') await updateSettings({ postalAddress: values.senderAddress });
      await sendLetter(values);
      const task = {
        kind: 'cancellation_confirmation',
        title: t('household.tasks.kinds.cancellation_confirmation'),
      } as const;
      await updateItems([item], (currentItem) => buildAddition(currentItem, task), t('household.letter.taskAdded'));
      allowExit();
      navigation.goBack();
    },
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty);
  const { format, endDate } = form.values;
  const letter = writeLetter(form.values);

  return (
    <Screen
      title={t('household.letter.title')}
      footer={
        <SubmitButton form={form} label={t(format === 'pdf' ? 'household.letter.share' : 'household.letter.send')} />
      }
    >
      <SegmentedControl
        label={t('household.letter.format')}
        options={LETTER_FORMATS.map((value) => ({ value, label: t(`household.letter.formats.${value}`) }))}
        value={format}
        onChange={(value) => form.onChange({ format: value })}
      />
      <AddressFields form={form} />
      <ListCard>
        <DateField
          label={t('household.letter.endDate')}
          placeholder={t('household.letter.earliest')}
          value={endDate}
          error={form.errors.endDate}
          onChange={(date) => form.onChange({ endDate: date })}
          onClear={() => form.onChange({ endDate: null })}
        />
      </ListCard>
      <Section title={t('household.letter.preview')}>
        <Card>
          <Text variant="smallBold">{letter.subject}</Text>
          <Text variant="small" color="body">{`${letter.body}\n${letter.senderName}`}</Text>
        </Card>
      </Section>
    </Screen>
  );
}

function AddressFields({ form }: { form: Form<LetterValues> }): ReactElement {
  const { t } = useLocalizer();
  const lineProps = { form, maxLength: LETTER_LIMITS.line, autoCorrect: false };
  const addressProps = { form, maxLength: LETTER_LIMITS.address, autoCorrect: false, multiline: true };
  return (
    <>
      <Section title={t('household.letter.to')}>
        <Column gap="lg">
          {form.values.format === 'pdf' ? (
            <>
              <FormTextField
                {...lineProps}
                name="providerName"
                nextName="providerAddress"
                label={t('common.fields.providerName')}
              />
              <FormTextField
                {...addressProps}
                name="providerAddress"
                autoComplete="off"
                label={t('common.fields.providerAddress')}
              />
            </>
          ) : (
            <FormTextField
              {...lineProps}
              name="providerEmail"
              nextName="contractNumber"
              maxLength={LETTER_LIMITS.email}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              label={t('common.fields.providerEmail')}
            />
          )}
          <FormTextField
            {...lineProps}
            name="contractNumber"
            nextName="senderName"
            autoCapitalize="characters"
            label={t('common.fields.contractNumber')}
          />
        </Column>
      </Section>
      <Section title={t('household.letter.from')}>
        <Column gap="lg">
          <FormTextField
            {...lineProps}
            name="senderName"
            nextName="senderAddress"
            autoCapitalize="words"
            autoComplete="name"
            label={t('household.letter.senderName')}
          />
          <FormTextField
            {...addressProps}
            name="senderAddress"
            autoComplete="street-address"
            label={t('household.letter.senderAddress')}
          />
        </Column>
      </Section>
    </>
  );
}
