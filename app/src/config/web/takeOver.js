import { routes } from '../../navigation/routes';

// The server draws a public page itself. That first view stays in front while the app loads behind it.
const LOOK_EVERY_MS = 30;
const STILL_FOR_MS = 500;
const SKELETONS_SHOW_AFTER_MS = 5000;

const firstView = () => document.getElementById('first-view');
let lastUsedAt = -Infinity;

/** Notes the visitor's use of the first view, and sends for its screen's code while the app starts. */
export function watchFirstView() {
  const view = firstView();
  if (!view) return;
  const route = routes.find(({ name }) => name === view.dataset.screen);
  // The screen asks again, and says so if that fails too.
  route?.load().catch(() => {});
  const noteUse = () => (lastUsedAt = performance.now());
  for (const type of ['pointerdown', 'pointerup', 'keydown']) view.addEventListener(type, noteUse);
  document.addEventListener('scroll', noteUse, { passive: true });
}

// Swapping the page under a finger would lose the tap, or give it to something else.
const isInUse = (view) => view.matches(':active') || performance.now() - lastUsedAt < STILL_FOR_MS;

const scrolls = (element) =>
  element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';

function swap(view, root) {
  const { scrollY } = window;
  const focusedLink = view.contains(document.activeElement) && document.activeElement.href;
  view.remove();
  document.getElementById('first-view-style').remove();
  if (scrollY > 0) [...root.querySelectorAll('div')].find(scrolls)?.scrollBy(0, scrollY);
  if (focusedLink) [...root.querySelectorAll('a')].find(({ href }) => href === focusedLink)?.focus();
}

/** Called once a screen has its code. Shows it as soon as it has its figures too. */
export function takeOverPage(since = performance.now()) {
  if (!firstView()) return;
  setTimeout(() => {
    const [view, root] = [firstView(), document.getElementById('root')];
    const isLoading =
      root.querySelector('[role=progressbar]') && performance.now() - since < SKELETONS_SHOW_AFTER_MS;
    if (view && !isLoading && !isInUse(view)) swap(view, root);
    else takeOverPage(since);
  }, LOOK_EVERY_MS);
}
