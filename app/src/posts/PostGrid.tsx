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
import { stateLabel, StatePill } from './StatePill';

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
  const title = t('common.photoBy', { place: post.place_name, name: post.author.account_name });
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={[title, stateLabel(post.state)].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      >
        {/* The server shows a removed photo to admins only. */}
        <PrintImage uri={post.state === 'removed' ? undefined : absoluteUrl(post.thumbnail_url)} />
        {post.state !== 'visible' && (
          <View style={styles.mark}>
            <StatePill state={post.state} compact />
          </View>
        )}
      </Touchable>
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
  mark: { position: 'absolute', top: space.xs, left: space.xs, right: space.xs },
});
