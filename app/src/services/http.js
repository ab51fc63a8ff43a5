import axios from 'axios';
import i18next from 'i18next';
import { SERVER_ORIGIN } from '../config/server';
import { answerFromPage } from './carried';
import { createRevisionWatch } from './live/revisionWatch';

const REPLY_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 300_000;

/** Every failed call. `status` is 0 when no reply came from our server. */
export class ApiError extends Error {
  constructor({ status = 0, body } = {}) {
    super(body?.error?.message ?? (status ? `The server answered ${status}` : 'The server was not reached'));
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.error?.code ?? (status ? 'server_error' : 'network');
    this.fields = body?.error?.fields ?? {};
    this.body = body;
  }
}

let bearer = { token: null };

/** The session hands its token down, so this module imports nothing that imports it. */
export function authorizeWith(token, onExpired) {
  bearer = { token, onExpired };
}

export const authHeaders = () => (bearer.token ? { Authorization: `Bearer ${bearer.token}` } : {});
export const serverUrl = (path) => (path.startsWith('/') ? SERVER_ORIGIN + path : path);
export const socketUrl = (path) => serverUrl(path).replace(/^http/, 'ws');

export const http = axios.create({ baseURL: SERVER_ORIGIN, timeout: REPLY_TIMEOUT_MS });

// Interceptors run last first, so this one sees the headers.
http.interceptors.request.use(answerFromPage);
http.interceptors.request.use((request) => {
  request.headers.set({ ...authHeaders(), 'Accept-Language': i18next.language });
  return request;
});

const isJson = ({ data }) => typeof data === 'object' && data !== null;

function refuseCaptivePortal(response) {
  const isOurs = response.config.responseType
    ? !String(response.headers['content-type']).startsWith('text/html')
    : response.status === 204 || isJson(response);
  if (!isOurs) throw new ApiError();
  return response;
}

function explainFailure({ response }) {
  // A 4xx that is not JSON came from something between the phone and the server.
  if (!response || (response.status < 500 && !isJson(response))) throw new ApiError();
  const sentCurrentToken = response.config.headers.Authorization === `Bearer ${bearer.token}`;
  if (response.status === 401 && sentCurrentToken) bearer.onExpired();
  throw new ApiError({ status: response.status, body: response.data });
}

http.interceptors.response.use(refuseCaptivePortal, explainFailure);

export const revisionWatch = createRevisionWatch();

export async function getJson(url, params) {
  try {
    const { data, headers } = await http.get(url, { params });
    if (headers?.['x-revision']) revisionWatch.note(headers['x-revision']);
    return data;
  } catch (error) {
    revisionWatch.note(undefined);
    throw error;
  }
}

export const getFile = async (url, responseType) =>
  (await http.get(url, { responseType, timeout: TRANSFER_TIMEOUT_MS })).data;

/** Posts multipart data. `file` is a browser's File or a phone's `{ uri, name, type }`. */
export async function postForm(url, fields, file) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) body.append(name, String(value));
  }
  body.append('file', file);
  return (await http.postForm(url, body, { timeout: TRANSFER_TIMEOUT_MS })).data;
}
