import multipart from '@fastify/multipart';
import { AppError } from '../../src/rules/AppError.js';
import { isPhotoUrl, photoUrlOf } from '../../src/rules/records/photoUrls.js';
import { readPhoto, savePhoto } from '../storage/photos.js';
import { MEGABYTE } from '../storage/reserve.js';

const MAX_MEGABYTES = 5;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function readFilePart(request) {
  const part = await request.file({ throwFileSizeLimit: false });
  return part?.fieldname === 'file'
    ? { bytes: await part.toBuffer(), isCut: part.file.truncated }
    : {};
}

/** The library's own size error is missed when the limit falls between two chunks. */
async function readUpload(request) {
  const { bytes, isCut } = await readFilePart(request).catch(error => {
    throw new AppError('requestInvalid', { detail: error.message });
  });
  if (isCut) {
    throw new AppError('photoTooLarge', { max: MAX_MEGABYTES });
  }
  return bytes;
}

export async function mediaRoutes(app, { db, settings }) {
  await app.register(multipart, {
    limits: { fileSize: MAX_MEGABYTES * MEGABYTE, files: 1, fields: 0 },
  });

  app.post('/media', async request => {
    const bytes = await readUpload(request);
    if (!bytes?.subarray(0, JPEG_START.length).equals(JPEG_START)) {
      throw new AppError('photoNotJpeg');
    }
    const { accountId } = request.session;
    return { url: await savePhoto(db, accountId, bytes, settings) };
  });

  app.get(photoUrlOf(':id'), async (request, reply) => {
    const url = photoUrlOf(request.params.id);
    const bytes =
      isPhotoUrl(url) && (await readPhoto(db, request.session.accountId, url));
    if (!bytes) {
      throw new AppError('photoNotFound');
    }
    return reply.type('image/jpeg').send(bytes);
  });
}
