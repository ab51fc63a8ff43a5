import { z } from 'zod';
import { notFound } from '../http/errors.js';
import { described } from '../http/route.js';
import { preparedRow } from '../storage/queries.js';
import { encodeLogo, fileTooLarge, MAX_UPLOAD_BYTES, notAnImage, storeLogo } from './logos.js';

const UPLOADS_PER_MINUTE = 120;
const FORM_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const params = z.object({ id: z.string().regex(/^[\w.-]{1,90}$/) });

const findMedia = preparedRow((db, $) => db.selectFrom('media').selectAll().where('id', '=', $.id));

async function uploadedBytes(request) {
  let part, bytes;
  try {
    part = await request.file({ limits: FORM_LIMITS, throwFileSizeLimit: false });
    bytes = await part.toBuffer();
  } catch {
    throw notAnImage();
  }
  // The library's own error for this is missed when a packet ends exactly at the limit.
  if (part.file.truncated) throw fileTooLarge();
  return bytes;
}

export default async function mediaRoutes(app) {
  const config = { rateLimit: { max: UPLOADS_PER_MINUTE } };
  app.post(
    '/media',
    described('Upload a logo as the multipart field `file`', {}, { config }),
    async (request) => {
      const logo = await encodeLogo(await uploadedBytes(request));
      return { logoUrl: await app.write((tx) => storeLogo(tx, logo)) };
    },
  );

  app.get(
    '/media/:id',
    described('A logo', { params }, { config: { shared: false } }),
    async (request, reply) => {
      const media = await findMedia(app.db, request.params);
      if (!media) throw notFound('image');
      return reply
        .type(media.type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(media.bytes);
    },
  );
}
