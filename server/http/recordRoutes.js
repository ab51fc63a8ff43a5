import { described } from './route.js';

/** POST, PATCH and DELETE for one kind of record. Each handler runs in a transaction and checks its own rights. */
export function recordRoutes(app, path, noun, [input, change], [create, update, remove]) {
  app.post(`/admin/${path}`, described(`Create ${noun}`, { body: input }), ({ actor, body }) =>
    app.write((tx) => create(tx, actor, body)),
  );
  app.patch(`/admin/${path}/:id`, described(`Change ${noun}`, { body: change }), ({ actor, params, body }) =>
    app.write((tx) => update(tx, actor, params.id, body)),
  );
  app.delete(
    `/admin/${path}/:id`,
    described(`Delete ${noun} that nothing refers to`),
    async ({ actor, params }) => {
      await app.write((tx) => remove(tx, actor, params.id));
      return { deleted: true };
    },
  );
}
