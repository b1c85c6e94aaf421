import { damaged, GribError } from "./gribError";
import { Octets } from "./octets";

const START = "GRIB";
const END = "7777";
const INDICATOR_BYTES = 16;
const SECTION_HEADER_BYTES = 5;

type Message = { discipline: number; body: Buffer };

/** The messages of a file, skipping the padding and bulletin headings that may lie between them. */
export function* splitMessages(file: Buffer): Generator<Message> {
  let end = 0;
  for (let start = file.indexOf(START); start >= 0; start = file.indexOf(START, end)) {
    checkPadding(file.subarray(end, start));
    const rest = file.subarray(start);
    const length = messageLength(rest, end === 0);
    yield {
      discipline: rest.readUInt8(6),
      body: rest.subarray(INDICATOR_BYTES, length - END.length),
    };
    end = start + length;
  }
  if (end === 0) throw notGrib();

  const tail = file.subarray(end);
  checkPadding(tail);
  if (tail.length > 0 && START.startsWith(tail.toString("latin1", 0, START.length))) throw cutOff();
}

export function* splitSections(body: Buffer): Generator<[number: number, section: Octets]> {
  for (let start = 0; start < body.length; ) {
    const left = body.length - start;
    const length = left < SECTION_HEADER_BYTES ? 0 : body.readUInt32BE(start);
    if (length < SECTION_HEADER_BYTES || length > left) {
      throw damaged("a section does not fit its message");
    }
    yield [body.readUInt8(start + 4), new Octets(body.subarray(start, start + length))];
    start += length;
  }
}

function messageLength(bytes: Buffer, isFirst: boolean): number {
  if (bytes.length < INDICATOR_BYTES) throw cutOff();
  const edition = bytes.readUInt8(7);
  if (edition === 1) {
    throw new GribError("GRIB1 (GRIB edition 1) is not supported; use a GRIB2 file");
  }
  if (edition !== 2) throw isFirst ? notGrib() : damaged(`a message claims edition ${edition}`);

  const length = Number(bytes.readBigUInt64BE(8));
  if (length > bytes.length) throw cutOff();
  if (length <= INDICATOR_BYTES || bytes.toString("latin1", length - END.length, length) !== END) {
    throw damaged("a message has no end mark");
  }
  return length;
}

function checkPadding(padding: Buffer): void {
  if (padding.includes(END)) throw damaged("a message has lost its start");
}

function notGrib(): GribError {
  return new GribError("not a GRIB file (if it is compressed, unpack it first)");
}

function cutOff(): GribError {
  return new GribError("the GRIB data is cut off in the middle of a message");
}
