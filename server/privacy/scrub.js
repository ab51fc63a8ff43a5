import { ERASED_NAME } from '../access/erased.js';
import { emailMark, nameMark } from '../tournaments/formerNames.js';

const LONGEST_NAME = 8;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const EMAIL = /[\w.+'-]*\w@[\w-]+(?:\.[\w-]+)+/g;
const WITHIN_A_NAME = /^[\s.'’-]+$/;
const SENTENCE_BREAK = /(?:^|[.!?\n])[\s"“¿¡(]*$/;

const endOf = (match) => match.index + match[0].length;

/** "Will" may be a name or a verb. It counts as a name where only a name would have a capital. */
function readsAsName(text, word, isAboutThem) {
  if (/^\p{Ll}/u.test(word[0])) return false;
  return isAboutThem || !/^\p{Lu}/u.test(word[0]) || !SENTENCE_BREAK.test(text.slice(0, word.index));
}

/** The `[start, end]` of the longest run of words, from the first of `words`, that is one of the person's names. */
function nameAt(text, words, marks, isAboutThem) {
  const [first] = words;
  let span;
  for (const [index, word] of words.entries()) {
    if (index > 0 && !WITHIN_A_NAME.test(text.slice(endOf(words[index - 1]), word.index))) break;
    if (!marks.has(nameMark(text.slice(first.index, endOf(word))))) continue;
    if (index > 0 || readsAsName(text, word, isAboutThem)) span = [first.index, endOf(word)];
  }
  return span;
}

function mentionsIn(text, marks, isAboutThem) {
  const words = [...text.matchAll(WORD)];
  const emails = [...text.matchAll(EMAIL)].filter(([email]) => marks.has(emailMark(email.toLowerCase())));
  return [
    ...emails.map((email) => [email.index, endOf(email)]),
    ...words.map((_, index) => nameAt(text, words.slice(index, index + LONGEST_NAME), marks, isAboutThem)),
  ]
    .filter(Boolean)
    .sort((a, b) => a[0] - b[0] || b[1] - a[1]);
}

function replaceSpans(text, spans, replacement) {
  let result = '';
  let copied = 0;
  for (const [start, end] of spans) {
    if (start >= copied) result += text.slice(copied, start) + replacement;
    copied = Math.max(copied, end);
  }
  return result + text.slice(copied);
}

/**
 * A text without the names and emails that have these `marks`, and within `limit` characters.
 * `isAboutThem` says that the record which holds the text names the person too.
 */
export function withoutPerson(text, marks, { limit, isAboutThem = false }) {
  const spans = mentionsIn(text, marks, isAboutThem);
  const named = replaceSpans(text, spans, ERASED_NAME);
  return named.length <= limit ? named : replaceSpans(text, spans, '…');
}
