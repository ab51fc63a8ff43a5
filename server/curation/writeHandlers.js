/** A handler that runs `change(tx, actor, body)` in a write. */
export const onBody =
  (app, change) =>
  ({ actor, body }) =>
    app.write((tx) => change(tx, actor, body));

/** A handler that runs `change(tx, actor, id, body)` in a write. With no result, it was a deletion. */
export const onRecord =
  (app, change) =>
  async ({ actor, params, body }) =>
    (await app.write((tx) => change(tx, actor, params.id, body))) ?? { deleted: true };
