import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { type IconName, radii, sizes, spacing, type TintName, useTheme } from '@/theme';

import { FittedText } from './FittedText';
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
  /** The first is the main one. */
  actions?: { label: string; onPress: () => void; disabled?: boolean }[];
  onDismiss?: () => void;
  /** Extra content below the message, such as a progress bar. */
  children?: ReactNode;
}

/** The width of the padding, the icon and the close button beside an action's label. */
const ACTION_RESERVED_WIDTH = 136;

export function Banner({ icon, tint, title, message, actions = [], onDismiss, children }: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tints[tint];
  const { t } = useLocalizer();
  const isAlert = tint === 'red';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row
      role={isAlert ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.banner, { backgroundColor: background }]}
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
              {actions.map(({ label, onPress, disabled }, index) => (
                <Touchable
                  key={label}
                  label={label}
                  onPress={() => onPress()}
                  disabled={disabled}
                  style={styles.action}
                >
                  <View
                    style={[styles.pill, { borderColor: foreground }, index === 0 && { backgroundColor: foreground }]}
                  >
                    <FittedText
                      variant="smallBold"
                      align="center"
                      reservedWidth={ACTION_RESERVED_WIDTH}
                      style={{ color: index === 0 ? background : foreground }}
                    >
                      {label}
                    </FittedText>
                  </View>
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
  banner: { borderRadius: radii.card },
  content: { padding: spacing.md },
  actions: { columnGap: spacing.sm, marginBottom: -spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.card, borderWidth: 1 },
});
