import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column, Row, Text } from '@/components/design-system';
import { createStyles, radii } from '@/theme';

const BOXES_PER_ROW = 6;

interface CodeInputProps {
  label: string;
  /** A multiple of six. */
  length: number;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** One transparent input lies over the boxes, so that paste, autofill and screen readers meet a single field. */
export function CodeInput({ label, length, value, onChangeText, isInvalid, isDisabled }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, length - 1) : null;

  const renderBox = (index: number): ReactElement => (
    <View
      key={index}
      style={[
        styles.box,
        isInvalid && styles.invalidBox,
        index === activeIndex && styles.activeBox,
        isDisabled && styles.disabledBox,
      ]}
    >
      {index === activeIndex && !value[index] ? (
        <View style={styles.caret} />
      ) : (
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {value[index]}
        </Text>
      )}
    </View>
  );

  return (
    <View>
      <Column aria-hidden gap="sm">
        {Array.from({ length: length / BOXES_PER_ROW }, (_, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {Array.from({ length: BOXES_PER_ROW }, (__, columnIndex) =>
              renderBox(rowIndex * BOXES_PER_ROW + columnIndex),
            )}
          </Row>
        ))}
      </Column>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.heading, boxShadow: `0 0 0 1px ${colors.heading}` },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { borderColor: colors.divider, backgroundColor: colors.inset },
  caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.primary },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: colors.card, fontSize: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
