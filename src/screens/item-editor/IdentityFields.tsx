import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup, Column, TextField, type TextFieldProps } from '@/components/design-system';
import { hasVehiclePlate, selectSuggestion } from '@/domain/itemForm';
import { listSuggestions } from '@/domain/suggestions';
import { useSubjectNames } from '@/hooks/items/useSubjects';
import { useRegionCode } from '@/hooks/useRegionCode';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

import type { ItemFormProps } from './types';

/** The name with its suggestions, and the plate, holder and number where they apply. */
export function IdentityFields({
  showsSuggestions,
  ...form
}: ItemFormProps & { showsSuggestions: boolean }): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const regionCode = useRegionCode();
  const [hasUsedSuggestion, setHasUsedSuggestion] = useState(false);
  const suggestions =
    showsSuggestions && (!hasUsedSuggestion || values.name === '')
      ? listSuggestions({
          text: values.name,
          kind: values.kind,
          regionCode,
          getCategoryName: (category) => t(`common.categories.${category}`),
        })
      : [];

  return (
    <>
      <Column gap="xs">
        <TextField
          label={t('common.fields.name')}
          placeholder={t(`items.editor.namePlaceholder.${values.kind}`)}
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
          value={values.name}
          onChangeText={(name) => onChange({ name })}
          error={errors.name}
        />
        {suggestions.length > 0 && (
          <ChipGroup layout="scroll">
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.name}
                label={suggestion.name}
                icon={CATEGORY_STYLES[suggestion.category].icon}
                onPress={() => {
                  setHasUsedSuggestion(true);
                  onChange(selectSuggestion(values, suggestion));
                }}
              />
            ))}
          </ChipGroup>
        )}
      </Column>
      {hasVehiclePlate(values) && <ReusableField {...form} name="vehiclePlate" autoCapitalize="characters" />}
      {values.kind === 'document' && (
        <>
          <ReusableField {...form} name="holderName" autoCapitalize="words" autoComplete="name" />
          <TextField
            label={t('common.fields.documentNumber')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            value={values.documentNumber}
            onChangeText={(documentNumber) => onChange({ documentNumber })}
            error={errors.documentNumber}
          />
        </>
      )}
    </>
  );
}

interface ReusableFieldProps extends ItemFormProps, Pick<TextFieldProps, 'autoCapitalize' | 'autoComplete'> {
  name: 'vehiclePlate' | 'holderName';
}

/** Offers the values of the user's other items, so that one person or vehicle keeps one spelling. */
function ReusableField({ name, values, errors, onChange, ...inputProps }: ReusableFieldProps): ReactElement {
  const { t } = useLocalizer();
  const subjectNames = useSubjectNames(name === 'holderName' ? 'person' : 'vehicle');
  const usedValues = values[name] === '' ? subjectNames : [];
  return (
    <Column gap="xs">
      <TextField
        {...inputProps}
        label={t(`common.fields.${name}`)}
        autoCorrect={false}
        enterKeyHint="done"
        value={values[name]}
        onChangeText={(text) => onChange({ [name]: text })}
        error={errors[name]}
      />
      {usedValues.length > 0 && (
        <ChipGroup layout="scroll">
          {usedValues.map((value) => (
            <Chip key={value} label={value} onPress={() => onChange({ [name]: value })} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
