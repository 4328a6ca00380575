import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing, typography } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  /** A figure that sums up the section, in the accent colour. */
  figure?: string;
  /** Muted text at the header's end. */
  note?: string;
}

export function SectionHeader({ title, action, figure, note }: SectionHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The negative margin keeps a full-size touch target from making the header taller than its text.
  const actionMargin = Math.min(0, (typography.smallBold.lineHeight * fontScale + spacing.xs - sizes.touchTarget) / 2);
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {!!figure && (
        <Text variant="smallBold" color="primary" align="right">
          {figure}
        </Text>
      )}
      {!!note && (
        <Text variant="smallMedium" color="muted" align="right">
          {note}
        </Text>
      )}
      {action && (
        <Touchable
          label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={[styles.action, { marginVertical: actionMargin }]}
        >
          <Text variant="smallBold" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  /** An explanation below the content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ footer, children, ...header }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <SectionHeader {...header} />
      {children}
      {!!footer && (
        <Text variant="small" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  header: { columnGap: spacing.md, alignContent: 'center', minHeight: spacing.xxl, paddingHorizontal: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  footer: { paddingHorizontal: spacing.xs },
});
