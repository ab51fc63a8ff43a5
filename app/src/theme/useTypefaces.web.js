/** The web build declares Inter in its page, cut by alphabet, so the browser loads only what it shows. */
export const useTypefaces = () => true;
