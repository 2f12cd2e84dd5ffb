const SIGNATURE_BYTES = 8;
/** A chunk is its data length, its type, its data and a CRC. */
const CHUNK_HEADER_BYTES = 8;
const CHUNK_CRC_BYTES = 4;
/** Within the data of the IHDR chunk. */
const COLOR_TYPE_OFFSET = 9;
const COLOR_TYPE_ALPHA_BIT = 4;

/** True if the PNG declares neither an alpha channel nor a tRNS chunk. False for any other content. */
export function isOpaquePng(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = SIGNATURE_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    const type = String.fromCharCode(...bytes.subarray(offset + 4, dataOffset));
    if (type === 'IHDR' && (bytes[dataOffset + COLOR_TYPE_OFFSET] ?? 0) & COLOR_TYPE_ALPHA_BIT) return false;
    if (type === 'tRNS') return false;
    // The PNG specification requires tRNS to precede the first IDAT chunk.
    if (type === 'IDAT') return true;
    offset = dataOffset + view.getUint32(offset) + CHUNK_CRC_BYTES;
  }
  return false;
}
