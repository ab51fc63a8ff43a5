import { customAlphabet } from 'nanoid';

const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

/** Starts with the time, so that rows written together sit together in every index. */
export const newId = () => Date.now().toString(36) + randomPart();
