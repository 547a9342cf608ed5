/** Every key of the server cache. Lists of posts share a prefix, so one change can reach them all. */
export const queryKeys = {
  profile: ['profile'],
  operator: ['operator'],
  postLists: ['posts'],
  feed: ['posts', 'feed'],
  feedPage: (cursor: string) => ['posts', 'feed', cursor] as const,
  ownPosts: ['posts', 'own'],
  removedPosts: ['posts', 'own', 'removed'],
  allPosts: ['post'],
  post: (postId: string) => ['post', postId] as const,
  allComments: ['comments'],
  comments: (postId: string) => ['comments', postId] as const,
  blocks: ['blocks'],
  moderation: ['moderation'],
  reportSummary: ['moderation', 'summary'],
  reportQueue: ['moderation', 'queue'],
  moderationHistory: ['moderation', 'history'],
} as const;
