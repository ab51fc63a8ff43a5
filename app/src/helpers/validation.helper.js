import { i18next } from '../config/i18n';

const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

/** Turns each blank field into whichever of '', null and absent its schema takes. */
export function settleBlanks(schema, values) {
  const settled = Object.entries(values).map(([name, value]) => {
    const field = schema.shape?.[name];
    if (!field || value === undefined || !isBlank(value)) return [name, value];
    return [name, [value, null].find((blank) => field.safeParse(blank).success)];
  });
  return Object.fromEntries(settled.filter(([, value]) => value !== undefined));
}

const LIMITS = {
  too_small: { string: 'form.tooShort', array: 'form.tooFew', number: 'form.tooSmall' },
  too_big: { string: 'form.tooLong', array: 'form.tooMany', number: 'form.tooBig' },
};

/** A schema's own message is looked up as a code: "Not a valid id" is `errors.not_a_valid_id`. */
export function describeMessage(message, fallback = 'form.invalid') {
  const code = message
    .toLowerCase()
    .match(/[a-z\d]+/g)
    ?.join('_');
  return i18next.t([`errors.${code}`, fallback]);
}

/** A zod issue, reported with its input, in the user's language. */
export function describeIssue(issue) {
  const limit = LIMITS[issue.code]?.[issue.origin];
  if (issue.code !== 'custom' && isBlank(issue.input)) return i18next.t('form.required');
  if (limit) return i18next.t(limit, { limit: issue.minimum ?? issue.maximum });
  if (issue.format === 'email') return i18next.t('form.email');
  if (['number', 'int'].includes(issue.expected)) return i18next.t('form.wholeNumber');
  return describeMessage(issue.message);
}
