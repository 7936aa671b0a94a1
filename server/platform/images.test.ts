import { deflateSync } from 'node:zlib';

import sharp from 'sharp';

import { phonePhoto, plainImage, PNG_HEADER_END, pngChunk, pngClaiming } from '../testing/photos';
import { plainPicture } from './image-files';
import { fillFrames } from './images';

const WHOLE = { pixels: 10_000, bytes: 10_000 };
const CROPPED = { width: 100, height: 100, bytes: 10_000 };

const outcome = async (file, frame = WHOLE) =>
  fillFrames(await file, [frame]).then(
    () => 'taken',
    ({ message }) => message,
  );

const KINDS = {
  camera: (image) => image.jpeg({ optimiseCoding: false }),
  progressive: (image) => image.jpeg({ progressive: true }),
  png: (image) => image.png({ compressionLevel: 1 }),
  webp: (image) => image.webp({ effort: 0 }),
  '16-bit': (image) => image.toColourspace('rgb16').png({ compressionLevel: 1 }),
};

test.each([
  ['camera', 10_000, 6500, '65 megapixels'],
  ['camera', 10, 16_384, '16,384 down'],
  ['progressive', 4250, 4000, '17 megapixels'],
  ['png', 4250, 4000, '17 megapixels'],
  ['png', 10, 16_384, '16,384 down'],
  ['16-bit', 3000, 2000, '6 megapixels'],
])(
  'a %s picture of %i by %i is taken, and none with a row more',
  async (kind, width, height, limit) => {
    const withRows = (rows) => outcome(KINDS[kind](plainImage(width, rows)).toBuffer());
    expect(await withRows(height)).toBe('taken');
    expect(await withRows(height + 1)).toContain(limit);
  },
);

test.each([
  ['camera', 16_384],
  ['webp', 8192],
  ['16-bit', 4096],
])('a %s picture may be %i pixels across, and no more', async (kind, width) => {
  const withColumns = (columns) => outcome(KINDS[kind](plainImage(columns, 10)).toBuffer());
  expect(await withColumns(width)).toBe('taken');
  expect(await withColumns(width + 1)).toContain(`${width.toLocaleString('en')} pixels across`);
});

test('a picture is refused from its header', async () => {
  expect(await outcome(pngClaiming(8000, 8000))).toContain('too large');
  expect(await outcome(pngClaiming(800, 800))).toContain('damaged');
});

test('a strip is not cropped', async () => {
  const strip = (width) => outcome(plainImage(width, 10).png().toBuffer(), CROPPED);
  expect([await strip(100), await strip(101)]).toEqual([
    'taken',
    expect.stringContaining('narrow'),
  ]);
});

test('a PNG’s packed texts never reach the decoder, and it is still turned upright', async () => {
  const png = await plainImage(40, 20).withMetadata({ orientation: 6 }).png().toBuffer();
  const text = pngChunk('zTXt', Buffer.concat([Buffer.from('a\0\0'), deflateSync('Packed')]));
  const file = Buffer.concat([png.subarray(0, PNG_HEADER_END), text, png.subarray(PNG_HEADER_END)]);
  expect((await sharp(file).metadata()).comments).toHaveLength(1);
  expect((await sharp(plainPicture(file)).metadata()).comments).toBeUndefined();
  const [upright] = await fillFrames(file, [WHOLE]);
  expect(await sharp(upright).metadata()).toMatchObject({ width: 20, height: 40 });
});

test('a JPEG may not have the decoder go over it without end', async () => {
  const jpeg = await plainImage(64, 64).jpeg({ progressive: true }).toBuffer();
  const lastPass = jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])), -2);
  const withPasses = (count) =>
    Buffer.concat([jpeg.subarray(0, -2), ...Array(count).fill(lastPass), jpeg.subarray(-2)]);
  expect(() => plainPicture(withPasses(470))).not.toThrow();
  expect(() => plainPicture(withPasses(500))).toThrow('damaged');
});

test('a phone’s picture is taken with a clip or notes after it, or with an HDR map', async () => {
  const clip = Buffer.alloc(10_000, Buffer.from([0xff, 0xda, 0, 2]));
  expect(await outcome(Buffer.concat([await phonePhoto(400, 300), clip]))).toBe('taken');
  const screenshot = await plainImage(40, 30).png().toBuffer();
  expect(await outcome(Buffer.concat([screenshot, Buffer.alloc(1e6)]))).toBe('taken');
  const hdr = await sharp(await phonePhoto(400, 300))
    .withGainMap()
    .jpeg()
    .toBuffer();
  expect((await sharp(hdr).metadata()).gainMap).toBeDefined();
  expect((await sharp(plainPicture(hdr)).metadata()).gainMap).toBeUndefined();
  expect(await outcome(hdr)).toBe('taken');
});

test('other kinds of file are not opened', async () => {
  for (const format of ['avif', 'gif', 'tiff'])
    expect(await outcome(plainImage(16, 16).toFormat(format).toBuffer())).toContain(
      'not a picture',
    );
  const frames = [await plainImage(16, 16).png().toBuffer(), await phonePhoto(16, 16)];
  const moving = sharp(frames, { join: { animated: true } }).webp();
  expect(await outcome(moving.toBuffer())).toContain('moving');
  expect(await outcome(Buffer.from('\0\0\0\x18ftypheic'))).toContain('HEIC');
});

test('a photo from the app does not wait behind large pictures', async () => {
  const [large, small] = [await plainImage(3000, 3000).png().toBuffer(), await phonePhoto(40, 30)];
  const line = Array.from({ length: 3 }, () => outcome(large));
  // One has ended, so the others are in line by now. They join it in any order.
  await Promise.race(line);
  const lastLarge = Promise.all(line).then(() => 'large');
  expect(await Promise.race([lastLarge, outcome(small)])).toBe('taken');
  await lastLarge;
});
