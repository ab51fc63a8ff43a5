export { initialsOf, pickFor } from '@ultimate-tracker/rules/crests';

const fold = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether `text` contains what was typed, whatever the case or accents. */
export const matchesTyped = (text, typed) => fold(text).includes(fold(typed.trim()));
