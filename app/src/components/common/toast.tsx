import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { corner, space, themedStyles } from '../../styles/theme';
import { Text } from './Text';

export function toast(text: string): void {
  Toast.show({ type: 'note', text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

const config: ToastConfig = {
  note: ({ text1, isVisible }) => isVisible && <Note text={text1} />,
};

export function ToastHost(): ReactElement {
  // Below the header, where neither the keyboard nor a sheet covers it.
  const topOffset = useSafeAreaInsets().top + 64;
  return <Toast config={config} type="note" topOffset={topOffset} />;
}

function Note({ text }: { text?: string }): ReactElement {
  return (
    <View role="status" style={useStyles().note}>
      <Text variant="label" color="page" centered>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  note: {
    maxWidth: '90%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: corner.card,
    backgroundColor: colors.ink,
  },
}));
