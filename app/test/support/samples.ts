export const ME = { id: '6f1f3c52-5d0b-4a53-9a55-0c5d3f0f7a11', account_name: 'aki' };
export const OTHER = { id: '0b7a2f1e-9c4d-4e8a-8f3b-2d6c1a5e7f90', account_name: 'ben' };

/** A visible post. A higher number is a later one. */
export function postNumber(number: number, fields = {}) {
  const time = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    author: OTHER,
    image_url: `/images/${number}`,
    thumbnail_url: `/images/${number}/thumb`,
    width: 1080,
    height: 1320,
    caption: null,
    place_name: '高知市',
    taken_at: time,
    created_at: time,
    like_count: 0,
    comment_count: 0,
    revision: 0,
    liked: false,
    state: 'visible',
    removal_reason: null,
    ...fields,
  };
}
