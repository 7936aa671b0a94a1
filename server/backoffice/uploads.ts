import { finished } from 'node:stream/promises';

import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../platform/errors';
import { MAX_PHOTO_MB } from '../platform/images';

// Room for a course with hundreds of sessions, in a script that takes nine bytes a letter here.
export const FORM_LIMIT_BYTES = 1024 * 1024;
const MAX_FIELDS = 5000;

export type Upload = Buffer | 'tooLarge';

declare module 'fastify' {
  interface FastifyContextConfig {
    maxUploadBytes?: number;
  }
  interface FastifyRequest {
    /** The file that came with a staff member's form. Its name is the value of its field. */
    upload: Upload | null;
  }
}

async function readParts(request: FastifyRequest): Promise<void> {
  const values = new Map<string, string[]>();
  let bytes = 0;
  const { maxUploadBytes: fileSize = MAX_PHOTO_MB * 1e6 } = request.routeOptions.config;
  const limits = { files: 1, fileSize, fieldSize: FORM_LIMIT_BYTES, parts: MAX_FIELDS };
  for await (const part of request.parts({ limits })) {
    const value = part.type === 'file' ? part.filename : String(part.value);
    bytes += Buffer.byteLength(value) + part.fieldname.length;
    if (bytes > FORM_LIMIT_BYTES) throw new Refusal('TOO_LARGE');
    values.set(part.fieldname, [...(values.get(part.fieldname) ?? []), value]);
    if (part.type !== 'file') continue;
    // Someone who is signed out gets her text back, but may not fill our memory.
    if (!request.staff || !value) await finished(part.file.resume());
    else {
      const file = Buffer.concat(await part.file.toArray());
      request.upload = part.file.truncated ? 'tooLarge' : file;
    }
  }
  request.body = Object.fromEntries(
    [...values].map(([name, all]) => [name, all.length > 1 ? all : all[0]]),
  );
}

/** Makes a form with a file look like any other. A file that is too large costs none of its text. */
export async function acceptUploads(staff: FastifyInstance): Promise<void> {
  await staff.register(multipart, { throwFileSizeLimit: false });
  staff.decorateRequest('upload', null);
  staff.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    await readParts(request).catch((error: FastifyError) => {
      // The parser's own errors carry no status.
      throw error instanceof Refusal || error.statusCode ? error : new Refusal('BAD_REQUEST');
    });
  });
}
