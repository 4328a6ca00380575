import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Badge, Column, Screen, Text } from '@/components/design-system';
import { useAppVersion } from '@/hooks/settings/useAppVersion';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import logo from '../../../assets/logo.png';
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
        <Image aria-hidden source={logo} style={styles.logo} />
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
  logo: { width: 88, height: 88 },
});
