import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, themedStyles, useTheme } from '../../styles/theme';
import { TONES } from '../../styles/tones';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  /** A short call for attention, such as a count. */
  badge?: string;
  destructive?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, title, badge, destructive, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { ink, wash } = TONES[destructive ? 'danger' : 'neutral'];
  const backgroundColor = useTheme().colors[wash];
  return (
    <Touchable
      aria-label={badge ? `${title}, ${badge}` : title}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon name={icon} size={18} color={ink} />
      </View>
      <View style={styles.words}>
        <Text variant="title" color={ink} style={styles.title}>
          {title}
        </Text>
        {!!badge && <Pill tone="accent" label={badge} style={styles.badge} />}
      </View>
      <Icon name="chevron-forward" size={16} color="inkMuted" />
    </Touchable>
  );
}

/** A card of rows with a hairline between them. */
export function MenuCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 0, paddingVertical: space.xs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  title: { maxWidth: '100%' },
  badge: { alignSelf: 'center' },
}));
