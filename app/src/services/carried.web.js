import axios from 'axios';

// Past this, or when Back brought the page out of the browser's cache, its figures may be old.
const TRUSTED_FOR_MS = 30_000;

const canonical = (address) => {
  const url = new URL(address, window.location.href);
  url.searchParams.sort();
  if (url.searchParams.get('offset') === '0') url.searchParams.delete('offset');
  return url.pathname + url.search;
};

function repliesInPage() {
  const script = document.getElementById('carried-replies');
  const [visit] = performance.getEntriesByType('navigation');
  if (!script || visit?.type === 'back_forward') return new Map();
  return new Map(JSON.parse(script.textContent).map(({ url, ...reply }) => [canonical(url), reply]));
}

const carried = repliesInPage();

/**
 * An axios interceptor that answers a read, once, with the reply from which the server drew this page.
 * The server drew it for a stranger, so whoever is signed in reads their own.
 */
export function answerFromPage(request) {
  const isFresh = performance.now() < TRUSTED_FOR_MS;
  if (!isFresh || request.method !== 'get' || request.headers.has('Authorization')) return request;
  const url = canonical(axios.getUri(request));
  const reply = carried.get(url);
  if (!reply) return request;
  carried.delete(url);
  return { ...request, adapter: async (config) => ({ ...reply, status: 200, config }) };
}
