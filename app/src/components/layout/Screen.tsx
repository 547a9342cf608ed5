import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { revealFocusedField } from '../../native/focusedField';
import { BAR_TEXT_SCALE, space, themedStyles, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  /** Without a title there is no header. */
  title?: string;
  /** A tab has no way back, and leaves the bottom edge to the tab bar. */
  tab?: boolean;
  /** A control at the header's right. */
  action?: ReactNode;
  /** Puts the content in a padded, scrolling column. Lists scroll by themselves. */
  scroll?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The shell of every screen: safe area, header and keyboard avoidance. */
export function Screen({ title, tab, action, scroll, footer, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page} edges={tab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <Header title={title} tab={tab} action={action} />}
        {scroll ? <Column>{children}</Column> : <View style={styles.fill}>{children}</View>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

function Column({ children }: Pick<Props, 'children'>): ReactElement {
  const column = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={column}
      // A keyboard can scroll it even where it holds nothing but text.
      tabIndex={0}
      contentContainerStyle={useStyles().column}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => revealFocusedField(column.current, nativeEvent.layout.height)}
    >
      {children}
    </ScrollView>
  );
}

function Header({ title, tab, action }: Pick<Props, 'title' | 'tab' | 'action'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {!tab && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <Text
        variant="header"
        role="heading"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        centered
        style={styles.fill}
      >
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  side: { minWidth: TOUCH_TARGET },
  column: { flexGrow: 1, gap: space.lg, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));
