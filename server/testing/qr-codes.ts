import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read in a picture. */
export async function scan(picture) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Of each QR code in a staff page. */
export function scanAll(html) {
  const codes = html.match(/<svg class="qr".*?<\/svg>/gs) ?? [];
  const sized = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"';
  return Promise.all(codes.map((svg) => scan(Buffer.from(svg.replace('<svg', sized)))));
}
