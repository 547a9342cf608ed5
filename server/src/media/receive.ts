import { LIMITS } from '@kochi/domain';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';

/** Room for the boundaries and headers around the file. */
const FORM_OVERHEAD = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 };

/** Reads the `file` field of a multipart request into memory. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new Refusal('image_missing', 'file');
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + FORM_OVERHEAD) refuseSize();
  const part = await request.file({ limits: FORM_LIMITS }).catch(refuseForm);
  // Left alone, the library would wait for the end of a file that it is going to refuse.
  part?.file.once('limit', () => part.file.destroy());
  const bytes = await part
    ?.toBuffer()
    .catch(() => (part.file.truncated ? refuseSize() : refuseForm()));
  if (!bytes || part?.fieldname !== 'file') throw new Refusal('image_missing', 'file');
  return bytes;
}

function refuseSize(): never {
  throw new Refusal('image_too_large', 'file');
}

function refuseForm(): never {
  throw new Refusal('invalid_request', 'file');
}
