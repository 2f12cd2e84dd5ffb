function buildChunk(type: string, data: number[]) {
  const crc = [0, 0, 0, 0];
  return [0, 0, 0, data.length, ...Buffer.from(type), ...data, ...crc];
}

/** Returns the chunk structure of a 1×1 PNG, without valid pixel data or CRCs. */
export function buildPng(colorType: number, chunkTypes = ['IDAT']) {
  return Uint8Array.from([
    ...Buffer.from('89504e470d0a1a0a', 'hex'),
    ...buildChunk('IHDR', [0, 0, 0, 1, 0, 0, 0, 1, 8, colorType, 0, 0, 0]),
    ...chunkTypes.flatMap((type) => buildChunk(type, [0, 0, 0])),
  ]);
}
