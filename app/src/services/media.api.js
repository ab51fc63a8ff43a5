import { postForm } from './http';

export const uploadLogo = async (file) => (await postForm('/media', {}, file)).logoUrl;
