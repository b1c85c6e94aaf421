import { damaged } from "./gribError";

/** One section of a message. Octets count from 1, as in the WMO's template tables. */
export class Octets {
  constructor(readonly bytes: Buffer) {}

  unsigned(octet: number, size = 1): number {
    return this.bytes.readUIntBE(this.offsetOf(octet, size), size);
  }

  /** GRIB writes a sign bit and a magnitude, not two's complement. */
  signed(octet: number, size = 1): number {
    const signBit = 2 ** (8 * size - 1);
    const raw = this.unsigned(octet, size);
    return raw < signBit ? raw : signBit - raw;
  }

  float(octet: number): number {
    return this.bytes.readFloatBE(this.offsetOf(octet, 4));
  }

  isMissing(octet: number, size = 1): boolean {
    return this.unsigned(octet, size) === 2 ** (8 * size) - 1;
  }

  from(octet: number): Buffer {
    return this.bytes.subarray(octet - 1);
  }

  private offsetOf(octet: number, size: number): number {
    if (octet - 1 + size > this.bytes.length) {
      throw damaged(`section ${this.bytes[4]} is too short`);
    }
    return octet - 1;
  }
}
