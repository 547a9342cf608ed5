// Each string stands beside its translation. A plural needs both `_one` and `_other`, in Japanese
// too, because Hermes has no Intl.PluralRules to say that Japanese has one form.
export { auth } from './auth';
export { blocks } from './blocks';
export { comments } from './comments';
export { camera } from './camera';
export { common } from './common';
export { crash } from './crash';
export { errors } from './errors';
export { home } from './home';
export { legal } from './legal';
export { likes } from './likes';
export { moderation } from './moderation';
export { myPage } from './myPage';
export { post } from './post';
export { preview } from './preview';
export { queue } from './queue';
export { report } from './report';
