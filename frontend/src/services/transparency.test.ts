import { compositeOverWhite } from './transparency';

// Both are 2x1 RGBA PNGs. In the first, a fully transparent black pixel precedes a half-transparent red one.
const TRANSPARENT_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAAEUlEQVR4nGNgYGBg+M/A0AAABIUBgG68Z5oAAAAASUVORK5CYII=';
const OPAQUE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAAEUlEQVR4nGNkYGD4/5+BgQEACQkCAPNTu5AAAAAASUVORK5CYII=';
const BMP_HEADER_BYTES = 54;

it('blends transparent pixels with white', () => {
  const dataUri = compositeOverWhite(TRANSPARENT_PNG);

  const file = Buffer.from(dataUri!.replace('data:image/bmp;base64,', ''), 'base64');
  const bgrPixels = [...file.subarray(BMP_HEADER_BYTES, BMP_HEADER_BYTES + 6)];
  expect(bgrPixels).toEqual([255, 255, 255, 127, 127, 255]);
});

it('returns null for a PNG without transparent pixels', () => {
  expect(compositeOverWhite(OPAQUE_PNG)).toBeNull();
});
