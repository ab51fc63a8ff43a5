import { scopeOfRoute } from '../live/scopes.js';

export const HTML = 'text/html; charset=utf-8';

/** Options of a route outside the API whose reply is kept for as long as those under the API's `path` are. */
export const sharedLike = (path, { schema, ...options } = {}) => ({
  schema: { hide: true, ...schema },
  config: { shared: { vary: ['accept-language'], scope: scopeOfRoute(path) } },
  ...options,
});

/** The status of a page that cannot be drawn. A link with a mangled id leads nowhere, like any other. */
export function statusOf(error, request) {
  const status = error.validation ? 404 : (error.status ?? 500);
  if (status === 500) request.log.error(error);
  return status;
}
