import { z } from 'zod';
import { id } from '@ultimate-tracker/rules/fields';

/** A route's options: its line in the OpenAPI document and its `body`, `querystring` or `response` schemas. */
export const described = (summary, schema = {}, options = {}) => ({
  schema: { summary, ...schema },
  ...options,
});

/** Checks every path parameter as an id, unless the route says otherwise. */
export function checkPathIds(route) {
  const names = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  if (names.length === 0 || route.schema?.params) return;
  route.schema = { ...route.schema, params: z.object(Object.fromEntries(names.map((name) => [name, id]))) };
}
