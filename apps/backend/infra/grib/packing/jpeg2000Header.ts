import { damaged, GribError } from "../gribError";

const START_AND_SIZE = 0xff4fff51;
const CODING_STYLE = 0xff52;
const TILE_START = 0xff90;
const DATA_START = 0xff93;
/** Quantisation, packet lengths and comments, none of which decides the decoder's work. */
const HARMLESS = new Set([0xff5c, 0xff5d, 0xff55, 0xff57, 0xff58, 0xff64]);

/** The decoder holds samples as 32-bit floats, which are exact up to here. */
const MAX_SAMPLE_BITS = 24;

type Image = {
  height: number;
  /** Unsigned samples are stored centred on zero, less this. */
  sampleOffset: number;
};

/**
 * The decoder trusts an image's headers: it allocates whatever they claim, and ignores options that
 * it lacks. So this admits only what GRIB encoders write: one plain tile of the field's own size.
 */
export function checkCodestream(data: Buffer, count: number): Image {
  if (data.length < 45 || data.readUInt32BE(0) !== START_AND_SIZE) throw broken();
  const image = readSize(data.subarray(2), count);

  let segment = nextSegment(data.subarray(2));
  for (; segment.readUInt16BE(0) !== DATA_START; segment = nextSegment(segment)) {
    const marker = segment.readUInt16BE(0);
    if (marker === CODING_STYLE) checkCodingStyle(segment);
    else if (marker === TILE_START) checkTileLength(segment);
    else if (!HARMLESS.has(marker)) throw unsupported(`marker ${marker.toString(16)}`);
  }
  return image;
}

/** A segment runs from its marker to the end of the data. */
function nextSegment(segment: Buffer): Buffer {
  const next = segment.subarray(2 + segment.readUInt16BE(2));
  if (next.length < 4) throw broken();
  return next;
}

function readSize(segment: Buffer, count: number): Image {
  const word = (nth: number): number => segment.readUInt32BE(6 + 4 * nth);
  const [width, height] = [word(0), word(1)];
  if (width * height !== count) throw damaged("its JPEG 2000 image is not the size of the field");
  if (word(2) || word(3) || word(6) || word(7) || word(4) < width || word(5) < height) {
    throw unsupported("tiles or offsets");
  }
  if (segment.readUInt16BE(38) !== 1 || segment.readUInt16BE(41) !== 0x0101) {
    throw unsupported("colour or subsampling");
  }
  const sampleBits = segment.readUInt8(40) + 1;
  if (sampleBits > MAX_SAMPLE_BITS)
    throw unsupported(`signed samples or over ${MAX_SAMPLE_BITS} bits`);
  return { height, sampleOffset: 2 ** (sampleBits - 1) };
}

function checkCodingStyle(segment: Buffer): void {
  if (segment.length < 14) throw broken();
  const hasPrecincts = (segment.readUInt8(4) & 1) === 1;
  const isLayered = segment.readUInt8(5) > 1 || segment.readUInt16BE(6) !== 1;
  if (hasPrecincts || isLayered) throw unsupported("precincts or layers");

  const blockSides = [10, 11].map((offset) => 4 << (segment.readUInt8(offset) & 0xf));
  const isUsualBlock = blockSides.every((side) => side === 32 || side === 64);
  if (!isUsualBlock || segment.readUInt8(12) !== 0) throw unsupported("unusual code blocks");
  if (segment.readUInt8(9) > 16) throw broken();
}

/** Only the two bytes of the end mark may follow, so that no unchecked header does. */
function checkTileLength(segment: Buffer): void {
  if (segment.length < 12 || segment.readUInt32BE(6) !== segment.length - 2) throw broken();
}

function broken(): GribError {
  return damaged("its JPEG 2000 header is broken");
}

function unsupported(feature: string): GribError {
  return new GribError(`JPEG 2000 packing with ${feature} is not supported`);
}
