import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** A refusal that the caller can act on. `extra` joins `code` and `message` in the reply. */
export class Refusal extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in to do this.');
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const notFound = (what) => new Refusal(404, 'not_found', `No such ${what}.`);
export const conflict = (code, message, extra) => new Refusal(409, code, message, extra);
export const inUse = (message = 'Other records refer to this, so it cannot be removed.') =>
  conflict('in_use', message);
export const rateLimited = (retryAfter) =>
  new Refusal(429, 'rate_limited', `Too many requests. Try again in ${retryAfter} s.`, { retryAfter });
export const overloaded = (retryAfter) =>
  new Refusal(503, 'overloaded', `The server is busy. Try again in ${retryAfter} s.`, { retryAfter });

/** `fields` maps each field's path to what is wrong with it. */
export function invalidInput(fields) {
  const problems = Object.entries(fields).map(([path, problem]) => (path ? `${path}: ${problem}` : problem));
  return new Refusal(400, 'invalid_input', problems.join('; '), { fields });
}

const MAX_REPORTED_PROBLEMS = 10;
const FOREIGN_KEY_CODES = new Set(['SQLITE_CONSTRAINT_FOREIGNKEY', '23503']);
const UNIQUE_CODES = new Set(['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505']);
const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };

export const isUniqueViolation = (error) => UNIQUE_CODES.has(error.code);

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, MAX_REPORTED_PROBLEMS)
      .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.'), message]);
    return invalidInput(Object.fromEntries(problems));
  }
  if (error.code === 'SQLITE_BUSY') return overloaded(2);
  if (FOREIGN_KEY_CODES.has(error.code)) return inUse();
  if (isUniqueViolation(error)) return conflict('already_exists', 'This already exists.');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, CODE_BY_STATUS[error.statusCode] ?? 'bad_request', error.message);
  }
  return null;
}

export function replyWithError(error, request, reply) {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error(error);
  const { status, code, message, extra } =
    refusal ?? new Refusal(500, 'server_error', 'The server could not do this. Try again.');
  if (extra.retryAfter) reply.header('retry-after', extra.retryAfter);
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, ...extra } });
}
