import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, radii, sizes, spacing, type TintName, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  tint: TintName;
  title?: string;
  message: string;
  actions?: { label: string; onPress: () => void; disabled?: boolean }[];
  onDismiss?: () => void;
  /** Extra content below the message, such as a progress bar. */
  children?: ReactNode;
}

export function Banner({ icon, tint, title, message, actions = [], onDismiss, children }: BannerProps): ReactElement {
  const { tints } = useTheme();
  const { t } = useLocalizer();
  const isAlert = tint === 'red';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row
      role={isAlert ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.banner, { backgroundColor: tints[tint].background }]}
    >
      <Row fill gap="sm" align="flex-start" style={styles.content}>
        <Icon name={icon} size={20} tint={tint} />
        <Column fill gap="xs">
          {!!title && (
            <Text variant="smallBold" tint={tint}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'small' : 'smallMedium'} tint={tint}>
            {message}
          </Text>
          {children}
          {actions.length > 0 && (
            <Row wrap style={styles.actions}>
              {actions.map(({ label, onPress, disabled }) => (
                <Touchable
                  key={label}
                  label={label}
                  onPress={() => onPress()}
                  disabled={disabled}
                  style={styles.action}
                >
                  <Text variant="smallBold" tint={tint} style={styles.actionLabel}>
                    {label}
                  </Text>
                </Touchable>
              ))}
            </Row>
          )}
        </Column>
      </Row>
      {onDismiss && (
        <IconButton variant="plain" icon="close" tint={tint} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control },
  content: { padding: spacing.md },
  actions: { columnGap: spacing.xl, marginTop: -spacing.xs, marginBottom: -spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
