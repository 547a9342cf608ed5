import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { corner, space, TOUCH_TARGET, useTheme } from '../../styles/theme';
import { type Tone, TONES } from '../../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A line of news in the page's flow. With `onPress` it leads somewhere. */
export function Banner({ text, icon, tone = 'neutral', onPress, style }: Props): ReactElement {
  const { ink, wash } = TONES[tone];
  const box = [styles.banner, { backgroundColor: useTheme().colors[wash] }, style];
  const content = (
    <>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="label" color={ink} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={text} onPress={onPress} style={box}>
      {content}
      <Icon name="chevron-forward" size={16} color={ink} />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={box}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  text: { flex: 1 },
});
