import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useFeedView } from '../../../posts/feedView';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../../styles/theme';

/** Floats over a scrolled grid while newer posts wait above it. */
export function NewPhotosPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = useFeedView(view => view.hasNewPosts && !view.atTop);
  return waiting ? (
    <Button icon="arrow-up" label={t('home.newPhotos')} onPress={onPress} style={styles.pill} />
  ) : null;
}

const useStyles = themedStyles(colors => ({
  pill: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corner.pill,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
}));
