/** Sends a file to be saved. Its name may come from users, so only letters, digits and dots are kept. */
export function sendDownload(reply, { filename, type, body }) {
  const safeName = encodeURIComponent(filename.replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-'));
  return reply
    .header('content-disposition', `attachment; filename*=UTF-8''${safeName}`)
    .type(type)
    .send(body);
}
