import type { Page, Post } from '@kochi/domain';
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

/** A page far from view may let go of its posts, and keep only their ids. */
export interface GridPage<Item = Post> extends Page<Item> {
  releasedIds?: string[];
}

/** A post, or the place of a released one. */
export type Cell = Post | { id: string };

const cellsOf = (page: GridPage<Cell>): Cell[] =>
  page.releasedIds?.map(id => ({ id })) ?? page.items;

/** Keyed by its posts, every row would be built anew whenever one post came or went. */
const keyByPlace = (_cell: Cell, index: number): string => String(index);

interface Props extends Omit<PagedListProps<Cell>, 'renderItem' | 'itemsOf'> {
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
      itemsOf={cellsOf}
      keyExtractor={keyByPlace}
      renderItem={({ item }) =>
        'author' in item ? <Tile post={item} renderAction={renderAction} /> : <VacantTile />
      }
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

function VacantTile(): ReactElement {
  return (
    <View style={styles.cell}>
      <PrintImage uri={undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.sm },
  cell: { width: `${100 / COLUMNS}%`, gap: space.xs, padding: space.xs },
});
