import type { Post } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../api/http';
import { Avatar } from '../../../components/common/Avatar';
import { Banner } from '../../../components/common/Banner';
import { PrintImage } from '../../../components/common/PrintImage';
import { Text } from '../../../components/common/Text';
import { UserText } from '../../../components/common/UserText';
import { LikeButton } from '../../../posts/LikeButton';
import { space, themedStyles } from '../../../styles/theme';
import { timeAgo } from '../../../utils/time';

interface Props {
  post: Post;
  /** Adds the like button and the comment count. */
  interactive?: boolean;
}

export function PostBody({ post, interactive }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = post.author.account_name;
  return (
    <View style={styles.body}>
      <StateNotice post={post} />
      <View style={styles.author}>
        <Avatar name={name} />
        <View style={styles.words}>
          <Text variant="title">{name}</Text>
          <Text variant="meta" color="inkMuted">
            {post.place_name} · {timeAgo(post.created_at)}
          </Text>
        </View>
      </View>
      {/* The server shows a removed photo to admins only. */}
      {post.state !== 'removed' && (
        <PrintImage
          uri={absoluteUrl(post.image_url)}
          previewUri={absoluteUrl(post.thumbnail_url)}
          label={t('common.photoBy', { place: post.place_name, name })}
        />
      )}
      {post.caption && <UserText>{post.caption}</UserText>}
      {interactive && (
        <View style={styles.counts}>
          <LikeButton post={post} />
          <Text variant="label" color="inkMuted" role="heading">
            {t('comments.count', { count: post.comment_count })}
          </Text>
        </View>
      )}
    </View>
  );
}

function StateNotice({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  if (post.state === 'visible') return null;
  if (post.state === 'under_review') {
    return <Banner tone="accent" icon="eye-off-outline" text={t('post.underReview')} />;
  }
  const reason = t(`common.reason_${post.removal_reason ?? 'other'}`);
  return <Banner tone="danger" icon="eye-off-outline" text={t('post.removed', { reason })} />;
}

const useStyles = themedStyles(colors => ({
  body: { gap: space.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));
