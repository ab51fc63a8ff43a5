export const STORED = {
  token: 'session.token',
  user: 'session.user',
  language: 'preference.language',
  country: 'preference.country',
  queries: 'cache.queries',
  seenNotices: 'notices.seen',
};
