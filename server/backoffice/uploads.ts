import { parse } from 'node:querystring';
import { finished } from 'node:stream/promises';

import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../platform/errors';
import { uploadTurns } from '../platform/http/upload-turns';
import { MAX_PHOTO_MB } from '../platform/images';
import { MAX_FIELDS } from './form-state';

// Room for a course with hundreds of sessions, in a script that takes nine bytes a letter here.
const FORM_LIMIT_BYTES = 1024 * 1024;

/** A reply's photo and voice note. */
const MOST_FILES = 2;

export type Upload = Buffer | 'tooLarge';

declare module 'fastify' {
  interface FastifyContextConfig {
    maxUploadBytes?: number;
  }
  interface FastifyRequest {
    /** The files that came with a staff member's form, by field. A file's name is its field's value. */
    uploads: Map<string, Upload | 'noTurn'> | null;
  }
}

function tooManyFields(): Refusal {
  return new Refusal('TOO_LARGE', {
    message: `A form can have ${MAX_FIELDS.toLocaleString('en')} fields at most.`,
  });
}

async function readFields(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  const text = body.toString();
  if (text.split('&', MAX_FIELDS + 1).length > MAX_FIELDS) throw tooManyFields();
  return parse(text, '&', '=', { maxKeys: MAX_FIELDS });
}

/** Without a turn, the text is read and the file is not kept. */
async function readParts(request: FastifyRequest, hasTurn: boolean): Promise<void> {
  const values = new Map<string, string[]>();
  const uploads = (request.uploads = new Map());
  let bytes = 0;
  const { maxUploadBytes: fileSize = MAX_PHOTO_MB * 1e6 } = request.routeOptions.config;
  const limits = { files: MOST_FILES, fileSize, fieldSize: FORM_LIMIT_BYTES, parts: MAX_FIELDS };
  for await (const part of request.parts({ limits })) {
    const value = part.type === 'file' ? part.filename : String(part.value);
    bytes += Buffer.byteLength(value) + part.fieldname.length;
    if (bytes > FORM_LIMIT_BYTES) throw new Refusal('TOO_LARGE');
    values.set(part.fieldname, [...(values.get(part.fieldname) ?? []), value]);
    if (part.type !== 'file') continue;
    if (value && hasTurn) {
      const file = Buffer.concat(await part.file.toArray());
      uploads.set(part.fieldname, part.file.truncated ? 'tooLarge' : file);
    } else {
      await finished(part.file.resume());
      if (value) uploads.set(part.fieldname, 'noTurn');
    }
  }
  request.body = Object.fromEntries(
    [...values].map(([name, all]) => [name, all.length > 1 ? all : all[0]]),
  );
}

/** Makes a form with a file look like any other. A file that is not taken costs none of its text. */
export async function acceptForms(staff: FastifyInstance): Promise<void> {
  staff.removeAllContentTypeParsers();
  staff.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'buffer', bodyLimit: FORM_LIMIT_BYTES },
    readFields,
  );
  await staff.register(multipart, { throwFileSizeLimit: false });
  staff.decorateRequest('uploads', null);
  const takeTurn = uploadTurns(staff);
  staff.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    // Someone who is signed out gets her text back, but may not fill our memory.
    const hasTurn = request.staff ? await takeTurn(request, request.staff.id) : false;
    await readParts(request, hasTurn).catch((error: FastifyError) => {
      // Or the parser would go on keeping whatever else is sent.
      request.raw.unpipe().resume();
      if (error.code === 'FST_PARTS_LIMIT') throw tooManyFields();
      // The parser's own errors carry no status.
      throw error instanceof Refusal || error.statusCode ? error : new Refusal('BAD_REQUEST');
    });
  });
}
