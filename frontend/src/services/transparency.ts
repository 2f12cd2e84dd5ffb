import { decode, toRGBA8 } from 'upng-js';

const BMP_HEADER_BYTES = 54;
const OPAQUE = 255;
const WHITE = 255;
/** Below the engines' limit on the number of function arguments. */
const CHUNK_BYTES = 8192;

function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes.buffer;
}

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}

function hasTransparentPixel(rgba: DataView): boolean {
  for (let offset = 3; offset < rgba.byteLength; offset += 4) {
    if (rgba.getUint8(offset) !== OPAQUE) return true;
  }
  return false;
}

/** Returns a 24-bit BMP file: every platform decodes it, and writing it needs no slow compression. */
function encodeBmpOverWhite(rgba: DataView, width: number, height: number): Uint8Array {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const file = new DataView(new ArrayBuffer(BMP_HEADER_BYTES + rowBytes * height));
  file.setUint16(0, 0x424d); // The signature, "BM".
  file.setUint32(2, file.byteLength, true);
  file.setUint32(10, BMP_HEADER_BYTES, true);
  file.setUint32(14, 40, true); // The size of BITMAPINFOHEADER.
  file.setInt32(18, width, true);
  file.setInt32(22, height, true);
  file.setUint16(26, 1, true); // Colour planes.
  file.setUint16(28, 24, true); // Bits per pixel.

  // BMP stores rows bottom-up and channels as BGR.
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const sourceOffset = (y * width + x) * 4;
      const targetOffset = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes + x * 3;
      const opacity = rgba.getUint8(sourceOffset + 3) / OPAQUE;
      for (let channel = 0; channel < 3; channel += 1) {
        const value = rgba.getUint8(sourceOffset + channel) * opacity + WHITE * (1 - opacity);
        file.setUint8(targetOffset + 2 - channel, Math.round(value));
      }
    }
  }
  return new Uint8Array(file.buffer);
}

/** Returns a data URI of the PNG composited over white, or null if it has no transparent pixel. */
export function compositeOverWhite(pngBase64: string): string | null {
  const png = decode(decodeBase64(pngBase64));
  const [firstFrame] = toRGBA8(png) as [ArrayBuffer];
  const rgba = new DataView(firstFrame);
  if (!hasTransparentPixel(rgba)) return null;
  return `data:image/bmp;base64,${encodeBase64(encodeBmpOverWhite(rgba, png.width, png.height))}`;
}
