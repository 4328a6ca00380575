import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Row, Screen, Section, Text, Touchable } from '@/components/design-system';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ThemePreference } from '@/services/settings/storedSettings';
import { createStyles, radii, spacing } from '@/theme';

import { ThemeThumbnail, THUMBNAIL_ASPECT_RATIO } from './ThemeThumbnail';
import { useSettingsUpdate } from './useSettingsUpdate';

const PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { theme } = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <Screen title={t('settings.appearance.title')}>
      <Section
        title={t('settings.appearance.theme')}
        footer={t(theme === 'system' ? 'settings.appearance.followsPhone' : 'settings.appliesEverywhere')}
      >
        <Card>
          <Row role="radiogroup" aria-label={t('settings.appearance.theme')} gap="md" align="flex-start">
            {PREFERENCES.map((preference) => {
              const isSelected = preference === theme;
              const label = t(`settings.appearance.themes.${preference}`);
              return (
                <Touchable
                  key={preference}
                  role="radio"
                  aria-checked={isSelected}
                  label={label}
                  onPress={() => updateSettings({ theme: preference })}
                  style={styles.option}
                >
                  <View style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}>
                    <ThemeThumbnail preference={preference} />
                  </View>
                  <Text variant={isSelected ? 'smallBold' : 'smallMedium'} align="center" maxFontSizeMultiplier={1.4}>
                    {label}
                  </Text>
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle-outline'}
                    color={isSelected ? 'primary' : 'inputBorder'}
                  />
                </Touchable>
              );
            })}
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  thumbnail: {
    width: '100%',
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedThumbnail: { borderColor: colors.primary },
}));
