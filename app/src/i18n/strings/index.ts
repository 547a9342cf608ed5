// Each string stands beside its translation. A plural needs both `_one` and `_other`, in Japanese
// too, because Hermes has no Intl.PluralRules to say that Japanese has one form.
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { likes } from './likes';
export { post } from './post';
