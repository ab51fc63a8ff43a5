import { hash, randomBytes, randomInt } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');
export const newToken = () => randomBytes(32).toString('base64url');
export const randomCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export const later = (now, milliseconds) => new Date(Date.parse(now) + milliseconds).toISOString();
