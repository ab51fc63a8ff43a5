/** A phone app is not opened by a page; see the web twin. */
export const answerFromPage = (request) => request;
