import type { Comment } from '@kochi/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { UserText } from '../../../components/common/UserText';
import { StatePill } from '../../../posts/StatePill';
import { space } from '../../../styles/theme';
import { timeAgo } from '../../../utils/time';
import type { Subject } from '../subject';

interface Props {
  comment: Comment;
  onMenu: (subject: Subject) => void;
}

export const CommentRow = memo(function Row({ comment, onMenu }: Props) {
  const { t } = useTranslation();
  const { id, author } = comment;
  return (
    <View role="article" style={styles.row}>
      <Avatar name={author.account_name} />
      <View style={styles.words}>
        <Text variant="meta" color="inkMuted">
          <Text variant="label">{author.account_name}</Text> · {timeAgo(comment.created_at)}
        </Text>
        <UserText>{comment.body}</UserText>
        <StatePill state={comment.state} />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        color="inkMuted"
        label={t('comments.menu', { name: author.account_name })}
        onPress={() => onMenu({ type: 'comment', id, author })}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingTop: space.lg },
  words: { flex: 1, gap: 2 },
  menu: { marginHorizontal: -space.md },
});
