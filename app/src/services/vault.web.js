// A browser has no keychain; its storage is private to this origin.
export const readSecret = async (key) => localStorage.getItem(key);
export const keepSecret = async (key, value) => localStorage.setItem(key, value);
export const forgetSecret = async (key) => localStorage.removeItem(key);
