import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/account/Logo';
import { Badge, Column, Screen, Text } from '@/components/design-system';
import { useAppVersion } from '@/hooks/settings/useAppVersion';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { TopicCard } from './TopicCard';

const TOPICS = [
  { key: 'noAdverts', icon: 'eye-off-outline', tint: 'green' },
  { key: 'translations', icon: 'translate', tint: 'violet' },
  { key: 'credits', icon: 'heart-outline', tint: 'coral' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useLocalizer();
  const version = useAppVersion();
  return (
    <Screen title={t('settings.about.title')}>
      <Column gap="sm" align="center" style={styles.hero}>
        <Logo size={88} />
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
        <Text color="body" align="center">
          {t('settings.about.tagline')}
        </Text>
        <Badge label={t('settings.about.version', { version })} />
      </Column>
      {TOPICS.map(({ key, icon, tint }) => (
        <TopicCard
          key={key}
          icon={icon}
          tint={tint}
          title={t(`settings.about.${key}.title`)}
          text={t(`settings.about.${key}.text`)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
});
