export * from './errors';
export * from './language';
export * from './limits';
export * from './locationCheck';
export * from './printDate';
export * from './text';

export * from './geo/credits';
export * from './geo/gate';
export * from './geo/placeName';
export * from './geo/rings';

export * from './legal';

export * from './wire/accounts';
export * from './wire/comments';
export * from './wire/common';
export * from './wire/events';
export * from './wire/geo';
export * from './wire/moderation';
export * from './wire/posts';
