import { LIMITS } from '@kochi/domain';
import type { FastifyRequest } from 'fastify';
import { hasCode } from '../hasCode';
import { Refusal } from '../http/refusal';

/** Room for the boundaries and headers around the file. */
const FORM_OVERHEAD = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 };

/** Reads the `file` field of a multipart request into memory. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new Refusal('image_missing', 'file');
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + FORM_OVERHEAD) {
    throw new Refusal('image_too_large', 'file');
  }
  const part = await request.file({ limits: FORM_LIMITS }).catch(refuseForm);
  const bytes = await part?.toBuffer().catch(refuseForm);
  if (!bytes || part?.fieldname !== 'file') throw new Refusal('image_missing', 'file');
  return bytes;
}

function refuseForm(error: unknown): never {
  const tooLarge = hasCode(error, ['FST_REQ_FILE_TOO_LARGE']);
  throw new Refusal(tooLarge ? 'image_too_large' : 'invalid_request', 'file');
}
