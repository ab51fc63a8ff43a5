import { negotiate } from '@fastify/accept-negotiator';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compress = promisify(gzip);
const COMPRESSIBLE = /^text\/|json|xml/;
const WORTH_COMPRESSING_BYTES = 1024;

/** Stands in for Fastify's reply while an answer is made that is not for one request. */
export class RecordedReply {
  statusCode = 200;
  sentHeaders = {};
  body;

  code(status) {
    return Object.assign(this, { statusCode: status });
  }
  header(name, value) {
    this.sentHeaders[name.toLowerCase()] = value;
    return this;
  }
  headers(values) {
    for (const [name, value] of Object.entries(values)) this.header(name, value);
    return this;
  }
  type(contentType) {
    return this.header('content-type', contentType);
  }
  redirect(url, status = 302) {
    return this.code(status).header('location', url).send('');
  }
  send(body) {
    return Object.assign(this, { body });
  }
}

/** A reply ready to send to anyone. If it has the same bytes as `previous`, they are not compressed again. */
export async function pack({ statusCode, sentHeaders, body }, previous) {
  const plain = Buffer.isBuffer(body)
    ? body
    : Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  const headers = { 'content-type': 'application/json; charset=utf-8', ...sentHeaders, etag };
  if (previous?.headers.etag === etag) return { ...previous, statusCode, headers };
  const isWorthIt = plain.length >= WORTH_COMPRESSING_BYTES && COMPRESSIBLE.test(headers['content-type']);
  return { statusCode, headers, plain, gzipped: isWorthIt ? await compress(plain) : null };
}

export const sizeOf = ({ plain, gzipped }) => plain.length + (gzipped?.length ?? 0);

export function sendPacked(request, reply, { statusCode, headers, plain, gzipped }) {
  reply.code(statusCode).headers(headers);
  if (statusCode === 200 && request.headers['if-none-match']?.includes(headers.etag))
    return reply.code(304).send();
  if (!gzipped || !negotiate(request.headers['accept-encoding'], ['gzip'])) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
