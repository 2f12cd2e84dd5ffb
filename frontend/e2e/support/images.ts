import type { Page } from '@playwright/test';

export type ImageFile = { name: string; mimeType: string; buffer: Buffer };

type Drawing = {
  width: number;
  height: number;
  format: 'jpeg' | 'png';
  /** `redLeftHalf` leaves the right half transparent, or black in a JPEG. */
  content: 'noise' | 'redLeftHalf';
};

// An APP1 segment with one tag, Orientation = 6: the viewer must rotate the pixels 90° clockwise.
const EXIF_ROTATE_CLOCKWISE = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

export async function drawImage(page: Page, drawing: Drawing): Promise<ImageFile> {
  const dataUrl = await page.evaluate(({ width, height, format, content }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    if (content === 'noise') {
      // Blocks of 4 pixels stay noisy after downscaling, where single pixels would average to grey.
      const noise = new ImageData(width / 4, height / 4);
      noise.data.set(noise.data.map((_, index) => (index % 4 === 3 ? 255 : Math.random() * 256)));
      context.putImageData(noise, 0, 0);
      context.imageSmoothingEnabled = false;
      context.drawImage(canvas, 0, 0, noise.width, noise.height, 0, 0, width, height);
    } else {
      context.fillStyle = 'red';
      context.fillRect(0, 0, width / 2, height);
    }
    return canvas.toDataURL(`image/${format}`);
  }, drawing);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `photo.${drawing.format}`, mimeType: `image/${drawing.format}`, buffer };
}

/** Tags a JPEG as a phone does when it is held upright: landscape pixels, displayed as a portrait. */
export function addPortraitOrientation(jpeg: ImageFile): ImageFile {
  return {
    ...jpeg,
    buffer: Buffer.concat([jpeg.buffer.subarray(0, 2), EXIF_ROTATE_CLOCKWISE, jpeg.buffer.subarray(2)]),
  };
}

/** Decodes an image, and names the colour near two opposite corners. */
export function inspectImage(page: Page, buffer: Buffer) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);

    function getColor(x: number, y: number) {
      const [red = 0, green = 0] = context.getImageData(x, y, 1, 1).data;
      if (red < 128) return 'black';
      return green < 128 ? 'red' : 'white';
    }
    return { width, height, topRight: getColor(width - 5, 5), bottomLeft: getColor(5, height - 5) };
  }, buffer.toString('base64'));
}
