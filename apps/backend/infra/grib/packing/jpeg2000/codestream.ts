import { damaged, GribError } from "../../gribError";

const START_AND_SIZE = 0xff4fff51;
const CODING_STYLE = 0xff52;
const QUANTISATION = 0xff5c;
const COMPONENT_QUANTISATION = 0xff5d;
const TILE_START = 0xff90;
const DATA_START = 0xff93;
/** Tables of lengths, and comments. */
const SKIPPED = [0xff55, 0xff57, 0xff58, 0xff64];
const KNOWN = [CODING_STYLE, QUANTISATION, COMPONENT_QUANTISATION, TILE_START, ...SKIPPED];

/** The package holds samples as 32-bit floats, which are exact up to here. */
const MAX_SAMPLE_BITS = 24;
const MAX_LEVELS = 16;

export type RowCoding = {
  packets: Buffer;
  blockWidth: number;
  /** How many bit planes each band may have, coarsest first. */
  bandPlanes: number[];
};

type Codestream = {
  /** Samples are stored centred on zero, less this. */
  sampleOffset: number;
  /** Null unless the image is one plain, lossless row. */
  row: RowCoding | null;
};

/**
 * A decoder allocates whatever an image's headers claim, and the package ignores options that it
 * lacks. So this admits only what GRIB encoders write: one plain tile of the field's own size.
 */
export function readCodestream(data: Buffer, count: number): Codestream {
  if (data.length < 45 || data.readUInt32BE(0) !== START_AND_SIZE) throw brokenImage();
  const { height, sampleBits } = readSize(data.subarray(2), count);

  const latest = new Map<number, Buffer>();
  let segment = nextSegment(data.subarray(2));
  for (; segment.readUInt16BE(0) !== DATA_START; segment = nextSegment(segment)) {
    const marker = segment.readUInt16BE(0);
    if (!KNOWN.includes(marker)) throw unsupported(`marker ${marker.toString(16)}`);
    if (marker === TILE_START) checkTileLength(segment);
    latest.set(marker, segment.subarray(4, 2 + segment.readUInt16BE(2)));
  }

  const { levels, blockWidth, isPlain } = readCodingStyle(latest.get(CODING_STYLE));
  const steps = latest.get(COMPONENT_QUANTISATION)?.subarray(1) ?? latest.get(QUANTISATION);
  const bandPlanes = height === 1 && isPlain ? readBandPlanes(steps, levels) : null;
  return {
    sampleOffset: 2 ** (sampleBits - 1),
    row: bandPlanes && { packets: segment.subarray(2, -2), blockWidth, bandPlanes },
  };
}

export function brokenImage(): GribError {
  return damaged("its JPEG 2000 image does not decode");
}

/** A segment runs from its marker to the end of the data. */
function nextSegment(segment: Buffer): Buffer {
  const next = segment.subarray(2 + segment.readUInt16BE(2));
  if (next.length < 4) throw brokenImage();
  return next;
}

function readSize(segment: Buffer, count: number): { height: number; sampleBits: number } {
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
  if (sampleBits > MAX_SAMPLE_BITS) {
    throw unsupported(`signed samples or over ${MAX_SAMPLE_BITS} bits`);
  }
  return { height, sampleBits };
}

function readCodingStyle(style?: Buffer): { levels: number; blockWidth: number; isPlain: boolean } {
  if (!style || style.length < 10 || style.readUInt8(5) > MAX_LEVELS) throw brokenImage();
  const hasPrecincts = (style.readUInt8(0) & 1) === 1;
  const isLayered = style.readUInt8(1) > 1 || style.readUInt16BE(2) !== 1;
  if (hasPrecincts || isLayered) throw unsupported("precincts or layers");

  // A side is stored as its power of two, less two: these are 32 and 64.
  const isUsualBlock = style.subarray(6, 8).every((side) => side === 3 || side === 4);
  if (!isUsualBlock || style.readUInt8(8) !== 0) throw unsupported("unusual code blocks");
  return {
    levels: style.readUInt8(5),
    blockWidth: 4 << style.readUInt8(6),
    // No markers around packets, and the lossless wavelet.
    isPlain: style.readUInt8(0) === 0 && style.readUInt8(9) === 1,
  };
}

/** After the coarsest band each level lists three, of which a row has only the first. */
function readBandPlanes(steps: Buffer | undefined, levels: number): number[] {
  if (!steps || steps.length !== 2 + 3 * levels) throw brokenImage();
  const guardBits = steps.readUInt8(0) >> 5;
  return Array.from(
    { length: levels + 1 },
    (_, level) => guardBits + (steps.readUInt8(Math.max(1, 3 * level - 1)) >> 3) - 1,
  );
}

/** Only the two bytes of the end mark may follow, so that no unchecked header does. */
function checkTileLength(segment: Buffer): void {
  if (segment.length < 12 || segment.readUInt32BE(6) !== segment.length - 2) throw brokenImage();
}

function unsupported(feature: string): GribError {
  return new GribError(`JPEG 2000 packing with ${feature} is not supported`);
}
