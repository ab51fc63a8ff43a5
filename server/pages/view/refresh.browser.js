// Runs in an embed. It asks for its own page again and again, which costs a 304 until something changes.
/* global document, DOMParser, location */
const EVERY_MS = 5000;
let shown;

async function refresh() {
  const reply = await fetch(location.href, { cache: 'no-cache' });
  const version = reply.headers.get('etag') ?? reply.status;
  // A busy server leaves the table as it is; a tournament that is gone takes it away.
  if (version === shown || !(reply.ok || reply.status === 404)) return;
  const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
  for (const { id, open } of document.querySelectorAll('details')) {
    fresh.getElementById(id)?.toggleAttribute('open', open);
  }
  const [view, freshView] = [document, fresh].map((page) => page.querySelector('main'));
  if (!view.isEqualNode(freshView)) view.replaceWith(freshView);
  shown = version;
}

async function keepFresh() {
  if (!document.hidden) await refresh().catch(() => {});
  setTimeout(keepFresh, EVERY_MS);
}

setTimeout(keepFresh, EVERY_MS);
