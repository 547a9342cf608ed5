import type { Post } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useOffline } from '../connectivity/useOffline';
import { space } from '../styles/theme';
import { toggleLike, useLike } from './likes';

/** The heart and its count. Offline it is greyed but still answers a tap, to say why. */
export function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { liked, like_count: count } = useLike(post);
  const onlineColor = liked ? 'accentInk' : 'ink';
  const color = useOffline() ? 'inkMuted' : onlineColor;
  return (
    <Touchable
      aria-label={t(liked ? 'likes.unlike' : 'likes.like', { total: t('likes.total', { count }) })}
      disabled={post.state !== 'visible'}
      onPress={() => toggleLike(post)}
      style={styles.button}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} size={26} color={color} />
      <Text variant="action" color={color} style={styles.count}>
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { fontVariant: ['tabular-nums'] },
});
