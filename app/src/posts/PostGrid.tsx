import type { Post } from '@kochi/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../api/http';
import { PagedList, type PagedListProps } from '../components/common/PagedList';
import { PrintImage } from '../components/common/PrintImage';
import { Touchable } from '../components/common/Touchable';
import { space } from '../styles/theme';
import { StatePill } from './StatePill';

const COLUMNS = 3;

interface Props extends Omit<PagedListProps<Post>, 'renderItem'> {
  /** Draws a control under each tile. Keep it stable, so that tiles are not drawn again. */
  renderAction?: (post: Post) => ReactElement;
}

export function PostGrid({ renderAction, ...list }: Props): ReactElement {
  return (
    <PagedList
      windowSize={7}
      contentContainerStyle={styles.grid}
      {...list}
      numColumns={COLUMNS}
      renderItem={({ item }) => <Tile post={item} renderAction={renderAction} />}
    />
  );
}

const Tile = memo(function PostTile({
  post,
  renderAction,
}: { post: Post } & Pick<Props, 'renderAction'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t('common.photoBy', { place: post.place_name, name: post.author.account_name })}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      >
        <PrintImage uri={absoluteUrl(post.thumbnail_url)} />
      </Touchable>
      <StatePill state={post.state} />
      {renderAction?.(post)}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { padding: space.sm },
  cell: { width: `${100 / COLUMNS}%`, gap: space.xs, padding: space.xs },
});
