import { create } from 'zustand';
import { onAccountChange } from '../auth/session';

interface FeedView {
  /** Only at the top may new posts enter Home's grid. Further down they would move it. */
  atTop: boolean;
  /** Which of the loaded pages is on screen. */
  pageInView: number;
  /** The server has posts that the grid does not show yet. */
  hasNewPosts: boolean;
}

export const useFeedView = create<FeedView>(() => ({
  atTop: true,
  pageInView: 0,
  hasNewPosts: false,
}));

export const announceNewPosts = (): void => useFeedView.setState({ hasNewPosts: true });

onAccountChange(() => useFeedView.setState(useFeedView.getInitialState()));
