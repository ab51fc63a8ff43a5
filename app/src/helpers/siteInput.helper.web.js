// On the web the document stands still and a part of the screen scrolls, so input that misses that part is passed on.
import { SCROLLER } from '../styles/site.styles';

const SCROLL_KEYS = ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End', ' '];
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const CHOICES = '[role="tab"], [role="radio"], [role="checkbox"]';

const canScroll = (node) =>
  node.scrollHeight > node.clientHeight && /auto|scroll/.test(getComputedStyle(node).overflowY);

const isInScroller = (node) => Boolean(node) && (canScroll(node) || isInScroller(node.parentElement));

/** The scrolling part of the screen in front, unless `target` has a use of its own for the input. */
function scrollerFor(target) {
  if (target.closest('[role="dialog"]') || isInScroller(target)) return undefined;
  return [...document.querySelectorAll(`[role="main"] ${SCROLLER}`)].find(canScroll);
}

function passWheel({ target, deltaY, ctrlKey }) {
  if (!ctrlKey) scrollerFor(target)?.scrollBy({ top: deltaY });
}

/** Space picks a tab or a choice, and the arrows walk along its group. Gives true if the key was one of those. */
function workChoice({ target, key }) {
  if (!target.matches(CHOICES)) return false;
  if (key === ' ') {
    target.click();
    return true;
  }
  const group = target.closest('[role="tablist"], [role="radiogroup"]');
  const isPageKey = target.matches('[role="tab"]') && SCROLL_KEYS.includes(key);
  if (!group || !STEPS[key] || isPageKey) return false;
  const choices = [...group.querySelectorAll(CHOICES)];
  choices.at((choices.indexOf(target) + STEPS[key]) % choices.length).focus();
  return true;
}

function passKey(event) {
  const { target, key, altKey } = event;
  if (altKey || target.matches('input, textarea')) return;
  if (workChoice(event)) return event.preventDefault();
  const pressesButton = key === ' ' && target.matches('button, [role="button"]');
  // The browser then scrolls whatever has the focus.
  if (SCROLL_KEYS.includes(key) && !pressesButton) scrollerFor(target)?.focus({ preventScroll: true });
}

/** Gives the function that stops it. */
export function followKeysAndWheel() {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('wheel', passWheel, { ...options, passive: true });
  document.addEventListener('keydown', passKey, options);
  return () => listening.abort();
}
