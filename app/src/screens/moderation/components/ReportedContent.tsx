import type { ContentPreview } from '@kochi/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { absoluteUrl } from '../../../api/http';
import { Icon } from '../../../components/common/Icon';
import { PrintImage } from '../../../components/common/PrintImage';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { UserText } from '../../../components/common/UserText';
import { corner, space, themedStyles } from '../../../styles/theme';
import { renewImageAddresses } from '../utils/refresh';

/** A post, or a comment with its post. A tap on the print opens it to the card's full width. */
export function ReportedContent({ content }: { content: ContentPreview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [large, setLarge] = useState(false);
  const { post, comment } = content;
  const thumbnail = absoluteUrl(post.thumbnail_url);
  return (
    <>
      {comment && (
        <View style={styles.quote}>
          <Text variant="label" color="inkMuted">
            {t('moderation.comment')}
          </Text>
          <UserText>{comment.body}</UserText>
        </View>
      )}
      <View style={[styles.post, !large && styles.beside]}>
        <Touchable
          aria-label={t(large ? 'moderation.shrink' : 'moderation.enlarge')}
          onPress={() => setLarge(!large)}
          style={!large && (comment ? styles.contextPrint : styles.reportedPrint)}
        >
          <PrintImage
            uri={large ? absoluteUrl(post.image_url) : thumbnail}
            previewUri={large ? thumbnail : undefined}
            onError={renewImageAddresses}
          />
          <View style={styles.zoom}>
            <Icon name={large ? 'contract-outline' : 'expand-outline'} size={14} />
          </View>
        </Touchable>
        <View style={styles.words}>
          <Text variant="label" color="inkMuted">
            {comment
              ? t('moderation.onPost', { name: post.author.account_name })
              : t('moderation.postFrom', { place: post.place_name })}
          </Text>
          {post.caption && <UserText color={comment ? 'inkMuted' : 'ink'}>{post.caption}</UserText>}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  quote: { gap: 2, padding: space.md, borderRadius: corner.control, backgroundColor: colors.tile },
  post: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  reportedPrint: { width: 104 },
  contextPrint: { width: 60 },
  zoom: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: corner.pill,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, gap: 2 },
}));
