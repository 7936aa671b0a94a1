// What is checked in a file's bytes. The decoder can spend gigabytes or minutes on a header alone.

import { UnusableFile } from './errors';

export function notAPhoto(): UnusableFile {
  return new UnusableFile(
    'This file is not a picture, or it is damaged. Choose a JPEG, PNG or WebP.',
  );
}

/** A camera writes a few dozen. Each may be another pass over the whole picture. */
const MAX_JPEG_SEGMENTS = 500;
const END_OF_JPEG = 0xd9;

/** Without what follows the picture, such as a clip or an HDR map, which is decoded at full size. */
function plainJpeg(file: Buffer): Buffer {
  let segments = 0;
  for (let at = 2; at < file.length - 3; at++) {
    if (file[at] !== 0xff) continue;
    const marker = file[at + 1] ?? 0;
    if (marker === END_OF_JPEG) return file.subarray(0, at + 2);
    const hasLength = marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > END_OF_JPEG);
    if (!hasLength) continue;
    if (++segments > MAX_JPEG_SEGMENTS) throw notAPhoto();
    at += 1 + file.readUInt16BE(at + 2);
  }
  return file;
}

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** More than one for each row. */
const MAX_PNG_CHUNKS = 20_000;
/** The pixels, and which way is up. Texts and colour profiles are packed, and unpack to any size. */
const PNG_CHUNKS_KEPT = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'eXIf', 'IEND'];
/** A chunk's length, type and checksum. */
const PNG_CHUNK_FRAME = 12;

function plainPng(file: Buffer): Buffer {
  let at = PNG_SIGNATURE.length;
  const kept = [file.subarray(0, at)];
  for (let chunks = 1; at + PNG_CHUNK_FRAME <= file.length; chunks++) {
    if (chunks > MAX_PNG_CHUNKS) throw notAPhoto();
    const end = at + PNG_CHUNK_FRAME + file.readUInt32BE(at);
    const type = file.toString('latin1', at + 4, at + 8);
    if (PNG_CHUNKS_KEPT.includes(type)) kept.push(file.subarray(at, end));
    // Some phones put their own notes after it.
    if (type === 'IEND') break;
    at = end;
  }
  return Buffer.concat(kept);
}

const WEBP_FLAGS_AT = 20;
const WEBP_IS_ANIMATED = 0b10;

function stillWebp(file: Buffer): Buffer {
  const hasFlags = file.toString('latin1', 12, 16) === 'VP8X';
  if (hasFlags && (file[WEBP_FLAGS_AT] ?? 0) & WEBP_IS_ANIMATED)
    throw new UnusableFile('This is a moving picture. Choose a still one.');
  return file;
}

/** The part of a file that the decoder may see. */
export function plainPicture(file: Buffer): Buffer {
  const start = file.toString('latin1', 0, 12);
  if (start.startsWith('\xff\xd8\xff')) return plainJpeg(file);
  if (start.startsWith(PNG_SIGNATURE)) return plainPng(file);
  if (/^RIFF.{4}WEBP/s.test(start)) return stillWebp(file);
  if (/^.{4}ftyp(hei|hev|mif)/s.test(start))
    throw new UnusableFile('This is a HEIC picture, which cannot be read. Save it as a JPEG.');
  throw notAPhoto();
}
