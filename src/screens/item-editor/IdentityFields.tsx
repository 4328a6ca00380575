import type { ReactElement } from 'react';

import { Chip, ChipGroup, Column, TextField } from '@/components/design-system';
import type { Category, ItemFields } from '@/domain/item';
import { selectName, selectNewItemName, selectSuggestion } from '@/domain/itemForm/selections';
import { hasDocumentNumber } from '@/domain/itemForm/values';
import type { SubjectKind } from '@/domain/subjects';
import { findSuggestionInName, listSuggestions } from '@/domain/suggestions';
import { useRegionCode } from '@/hooks/useRegionCode';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

import { MarkButton } from './MarkButton';
import { ItemTextField, SubjectField } from './TextFields';
import type { ItemFormProps } from './types';

/** Returns the person, vehicle or card that belongs beside the name; the others are folded away. */
export function getMainSubjectKind({ kind, category }: Pick<ItemFields, 'kind' | 'category'>): SubjectKind | null {
  if (kind === 'vehicle' || category === 'vehicle_registration') return 'vehicle';
  if (category === 'payment_card') return 'paymentMethod';
  return kind === 'document' && category !== 'warranty' ? 'person' : null;
}

/** The name with its suggestions, and the plate, holder, card label and number where they apply. */
export function IdentityFields({ isNew, ...form }: ItemFormProps & { isNew: boolean }): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const regionCode = useRegionCode();
  const getCategoryName = (category: Category): string => t(`common.categories.${category}`);
  const { kind, name, category } = values;
  const subjectKind = getMainSubjectKind(values);
  // A name that came from a category is one tap from the kind's other categories.
  const text = name === getCategoryName(category) ? '' : name;
  const hasChosenService = values.serviceId !== null && name === values.providerName;
  const selectTypedName = isNew ? selectNewItemName : selectName;
  const suggestions =
    isNew && !hasChosenService
      ? listSuggestions({ text, kind, regionCode, getCategoryName }).filter(
          (suggestion) => !values.isCategoryChosen || suggestion.name !== name,
        )
      : [];

  return (
    <>
      <Column gap="xs">
        <TextField
          label={t('common.fields.name')}
          placeholder={t(`items.editor.namePlaceholder.${kind}`)}
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
          value={name}
          onChangeText={(value) =>
            onChange(selectTypedName(values, value, findSuggestionInName(value, kind, getCategoryName)))
          }
          error={errors.name}
          trailing={<MarkButton values={values} onChange={onChange} />}
        />
        {suggestions.length > 0 && (
          <ChipGroup layout="scroll">
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.serviceId ?? suggestion.category}
                label={suggestion.name}
                icon={CATEGORY_STYLES[suggestion.category].icon}
                onPress={() => onChange(selectSuggestion(values, suggestion))}
              />
            ))}
          </ChipGroup>
        )}
      </Column>
      {subjectKind && <SubjectField {...form} kind={subjectKind} />}
      {hasDocumentNumber(values) && (
        <ItemTextField
          {...form}
          name="documentNumber"
          label={category === 'warranty' ? t('common.fields.serialNumber') : undefined}
        />
      )}
    </>
  );
}
