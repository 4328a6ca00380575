import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, fontFamilies, radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={20} color="muted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.plusButton}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          color="muted"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
