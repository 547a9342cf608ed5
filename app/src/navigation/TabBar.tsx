import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { IconButton } from '../components/common/IconButton';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { BAR_TEXT_SCALE, corner, space, themedStyles } from '../styles/theme';
import type { TabRoutes } from './routes';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function tab(name: keyof TabRoutes, icon: IconName, label: string): ReactElement {
    const route = state.routes.find(candidate => candidate.name === name);
    const active = route === state.routes[state.index];
    const open = (): void => {
      // Lists listen for this to scroll to their top.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <View role="tablist" style={styles.slot}>
        <Touchable
          role="tab"
          aria-label={label}
          aria-selected={active}
          onPress={open}
          style={styles.tab}
        >
          <View style={[styles.disc, active && styles.activeDisc]}>
            <Icon name={icon} color={active ? 'ink' : 'inkMuted'} />
          </View>
          <Text
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            color={active ? 'ink' : 'inkMuted'}
            style={[styles.label, active && styles.activeLabel]}
          >
            {label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {tab('Home', 'home-outline', t('common.home'))}
      <IconButton
        icon="camera-outline"
        size={30}
        color="onAccent"
        label={t('common.openCamera')}
        onPress={() => navigation.navigate('Camera')}
        style={styles.camera}
      />
      {tab('MyPage', 'person-outline', t('common.myPage'))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  slot: { flex: 1 },
  tab: { alignItems: 'center', gap: 2 },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  activeDisc: { backgroundColor: colors.tile },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  activeLabel: { fontWeight: '700' },
  camera: {
    width: 64,
    height: 64,
    marginTop: -14,
    borderRadius: corner.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 4px ${colors.page}, 0 6px 16px ${colors.shadow}`,
  },
}));
