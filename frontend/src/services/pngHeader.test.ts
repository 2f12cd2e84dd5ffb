import { buildPng } from '../../dev/testing/png';
import { isOpaquePng } from './pngHeader';

it.each([
  ['a greyscale PNG', buildPng(0), true],
  ['an RGB PNG with metadata', buildPng(2, ['iCCP', 'eXIf', 'IDAT']), true],
  ['a palette PNG', buildPng(3, ['PLTE', 'IDAT']), true],
  ['a palette PNG with tRNS', buildPng(3, ['PLTE', 'tRNS', 'IDAT']), false],
  ['an RGB PNG with tRNS', buildPng(2, ['tRNS', 'IDAT']), false],
  ['a greyscale PNG with alpha', buildPng(4), false],
  ['an RGBA PNG', buildPng(6), false],
  ['a truncated PNG', buildPng(2).subarray(0, 20), false],
  ['another format', Buffer.from('GIF89a with the extension .png'), false],
])('classifies %s', (_, bytes, expected) => {
  expect(isOpaquePng(bytes)).toBe(expected);
});
