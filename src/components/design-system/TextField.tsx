import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, fontFamilies, radii, sizes, spacing, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry` it adds a button that reveals the text. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, trailing, secureTextEntry, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Column style={styles.field}>
      <Text aria-hidden variant="smallMedium" color="body">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.plusButton}
          maxFontSizeMultiplier={2}
          // iOS shows this button above a number pad, which has no return key.
          inputAccessoryViewButtonLabel={t('common.done')}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  // The primary colour would be mistaken for that of an error.
  focusedBox: { borderColor: colors.heading, boxShadow: `0 0 0 1px ${colors.heading}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
}));
