import { authHeaders, getJson, http } from './http';

export const requestCode = async (email) => (await http.post('/auth/code', { email })).data;
export const verifyCode = async (email, code) => (await http.post('/auth/verify', { email, code })).data;
export const revokeToken = () => http.post('/auth/sign-out', {}, { headers: authHeaders() });
export const fetchMe = () => getJson('/me');
export const updateMe = async (changes) => (await http.patch('/me', changes)).data;
