import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscardText, useKeepTypedText } from '../../hooks/useKeepTypedText';
import { captureBackKey } from '../../native/backKey';
import { corner, space, themedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const SLIDE = { duration: 220 };

interface Props {
  title: string;
  /** Called once the user has slid the sheet away. It is open for as long as it is mounted. */
  onClose: () => void;
  /** Whether closing would lose typed text, and so has to ask first. */
  unsent?: boolean;
  /** Keeps the end of the content in view while the keyboard squeezes the sheet. */
  typing?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It goes in the `sheet` of a SheetHost. */
export function Sheet({ title, onClose, unsent = false, typing, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const risen = useRef(false);

  const close = useCallback(async () => {
    if (unsent && !(await confirmDiscardText())) return;
    Keyboard.dismiss();
    // Told to close before it has risen, the library can ignore that and every later try.
    if (risen.current) sheet.current?.forceClose();
    else onClose();
  }, [unsent, onClose]);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => captureBackKey(close), [close]);
  useKeepTypedText(unsent);

  function followTyping(): void {
    if (typing) scroller.current?.scrollToEnd({ animated: false });
  }

  // The keyboard shrinks the sheet's container, as it does a screen, so a plain TextInput works.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.fill}>
        <Pressable accessible={false} tabIndex={-1} onPress={close} style={styles.fill} />
        <BottomSheet
          ref={sheet}
          onChange={() => (risen.current = true)}
          onClose={onClose}
          topInset={insets.top + space.sm}
          animationConfigs={SLIDE}
          enablePanDownToClose={!unsent}
          enableContentPanningGesture={false}
          backdropComponent={Scrim}
          backgroundComponent={Surface}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={followTyping}
            onContentSizeChange={followTyping}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            <View style={styles.heading}>
              <Text variant="header" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={close} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Lays a sheet over a screen, and hides that screen from screen readers meanwhile. */
export function SheetHost({
  sheet,
  children,
}: {
  sheet: ReactElement | null;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {sheet}
    </>
  );
}

// The library's own scrim, surface and handle announce themselves in English, as sliders.

function Scrim({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return <Animated.View style={[style, useStyles().scrim, fade]} />;
}

function Surface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().surface]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, pointerEvents: 'none' },
  surface: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.md,
    borderRadius: corner.pill,
    backgroundColor: colors.line,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  title: { flex: 1, minWidth: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
}));
