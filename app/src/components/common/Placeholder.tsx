import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { tryToReconnect } from '../../connectivity/serverCheck';
import { corner, space, themedStyles, useTheme } from '../../styles/theme';
import { errorText } from '../../utils/errorText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

/** Stands where content would be, and says why there is none. */
export function Placeholder({ icon, text, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color="accentInk" />
      </View>
      <Text color="inkMuted" centered>
        {text}
      </Text>
      {children}
    </View>
  );
}

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Placeholder icon="cloud-offline-outline" text={errorText(error)}>
      <Button
        kind="outlined"
        label={t('common.retry')}
        onPress={() => {
          tryToReconnect();
          onRetry();
        }}
      />
    </Placeholder>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={useStyles().area}>
      <ActivityIndicator color={colors.accentInk} aria-label={t('common.loading')} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colors.accentWash,
  },
}));
