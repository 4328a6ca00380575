import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useOverflow } from './useOverflow';

interface ScreenProps {
  title?: string;
  /** For content that starts with its own title: appears in the header once that has scrolled away. */
  scrollTitle?: string;
  /** The header's first button. Both call `navigation.goBack` unless `onBack` is given. */
  backButton?: 'back' | 'close';
  onBack?: () => void;
  /** An icon button at the header's end. */
  trailing?: ReactNode;
  /** Adds the button that opens the screen's menu. */
  onMore?: () => void;
  /** The main action, which stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a FlashList does; it then has no padding. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

const SCROLL_TITLE_OFFSET = 40;

/** The frame of a stack screen: header, scrolling content with gaps between its children, and footer. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    scrollTitle,
    backButton = 'back',
    onBack,
    trailing,
    onMore,
    footer,
    scroll = true,
    scrollRef,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { isOverflowing, scrollViewProps } = useOverflow();
  const title = props.title ?? (isScrolled ? scrollTitle : undefined);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="sm" style={styles.header}>
        <IconButton
          icon={backButton === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${backButton}`)}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.fill}>
          {!!title && (
            <Text
              role="heading"
              variant="subheading"
              align="center"
              numberOfLines={scrollTitle ? 1 : 2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
        </View>
        <Row gap="sm" style={styles.trailing}>
          {trailing}
          {onMore && <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={onMore} />}
        </Row>
      </Row>
      {scroll ? (
        <KeyboardAwareScrollView
          {...scrollViewProps}
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          scrollEventThrottle={32}
          onScroll={
            scrollTitle ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_TITLE_OFFSET) : undefined
          }
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              (isOverflowing || !scroll) && styles.dividedFooter,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  trailing: { minWidth: sizes.touchTarget },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, gap: spacing.sm, backgroundColor: colors.page },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.divider}` },
}));
