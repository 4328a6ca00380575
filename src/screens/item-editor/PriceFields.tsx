import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { CurrencySheet } from '@/components/CurrencySheet';
import { Button, ChipGrid, Column, FieldError, Row, Text, useSheets } from '@/components/design-system';
import { selectCycle } from '@/domain/itemForm/selections';
import type { ItemFormChanges } from '@/domain/itemForm/values';
import { formatAmountText } from '@/domain/money';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, fontFamilies, spacing, useTheme } from '@/theme';

import { CycleSheet } from './CycleSheet';
import type { ItemFormProps } from './types';

const COMMON_CYCLES = ['weekly', 'monthly', 'yearly'] as const;
/** Longer than this, the large size would not fit the narrowest phone. */
const MAX_LARGE_AMOUNT_LENGTH = 6;

export function PriceFields({ values, errors, onChange }: ItemFormProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, locale } = useLocalizer();
  const { openSheet } = useSheets();
  const { amountText, currency, cycle, cycleInterval } = values;
  const commonCycle = COMMON_CYCLES.find((entry) => entry === cycle && cycleInterval === 1);
  const customCycleLabel = cycle && !commonCycle ? describeCycle(t, cycle, cycleInterval) : null;
  const placeholder = formatAmountText(0, currency, locale);
  const amountStyle = [styles.amount, amountText.length > MAX_LARGE_AMOUNT_LENGTH && styles.longAmount];

  async function chooseCurrency(): Promise<void> {
    const code = await openSheet<string>((close) => <CurrencySheet value={currency} close={close} />);
    if (code) onChange({ currency: code });
  }

  async function chooseCycle(): Promise<void> {
    const changes = await openSheet<ItemFormChanges>((close) => <CycleSheet values={values} close={close} />);
    if (changes) onChange(changes);
  }

  return (
    <Column gap="sm">
      <Row gap="md" justify="center" style={styles.amountRow}>
        <Button
          compact
          variant="secondary"
          icon="chevron-down"
          label={currency}
          accessibilityLabel={`${t('common.fields.currency')}, ${currency}`}
          onPress={chooseCurrency}
        />
        <View style={styles.amountBox}>
          {/* An invisible copy of the text gives the input its width, which keeps the pair centred. */}
          <Text aria-hidden numberOfLines={1} allowFontScaling={false} style={[amountStyle, styles.sizer]}>
            {amountText || placeholder}
          </Text>
          <TextInput
            aria-label={t('common.fields.amount')}
            accessibilityHint={errors.amountText}
            inputMode="decimal"
            inputAccessoryViewButtonLabel={t('common.done')}
            allowFontScaling={false}
            placeholder={placeholder}
            placeholderTextColor={colors.inputBorder}
            selectionColor={colors.plusButton}
            value={amountText}
            onChangeText={(text) => onChange({ amountText: text })}
            style={[amountStyle, styles.input]}
          />
        </View>
      </Row>
      {!!errors.amountText && (
        <Column align="center">
          <FieldError message={errors.amountText} />
        </Column>
      )}
      <ChipGrid
        chips={[
          ...COMMON_CYCLES.map((entry) => ({
            label: t(`common.cycles.${entry}`),
            selected: entry === commonCycle,
            onPress: () => onChange(selectCycle(entry, 1)),
          })),
          {
            role: 'button',
            label: customCycleLabel ?? t('items.editor.moreCycles'),
            selected: customCycleLabel !== null,
            onPress: chooseCycle,
          },
        ]}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  amountRow: { paddingVertical: spacing.xs },
  amountBox: { flexShrink: 1, minWidth: 64, height: 64 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 46, color: colors.heading },
  longAmount: { fontSize: 28 },
  sizer: { opacity: 0, paddingRight: spacing.md },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
