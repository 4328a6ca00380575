import type { ReactElement } from 'react';

import { ChoiceRow, ListCard, Screen, Section } from '@/components/design-system';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSettingsUpdate } from './useSettingsUpdate';

export function LanguageScreen(): ReactElement {
  const { t, language: currentLanguage } = useLocalizer();
  const { languageOverride, deviceLanguage } = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <Screen title={t('settings.language.title')}>
      <ListCard>
        <ChoiceRow
          icon="cellphone"
          tint="violet"
          title={t('settings.language.automatic')}
          subtitle={LANGUAGE_NAMES[deviceLanguage]}
          selected={languageOverride === null}
          onPress={() => updateSettings({ languageOverride: null })}
        />
      </ListCard>
      <Section title={t('settings.language.fixed')} footer={t('settings.appliesEverywhere')}>
        <ListCard>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              subtitle={language === currentLanguage ? undefined : t(`settings.language.names.${language}`)}
              selected={language === languageOverride}
              onPress={() => updateSettings({ languageOverride: language })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
