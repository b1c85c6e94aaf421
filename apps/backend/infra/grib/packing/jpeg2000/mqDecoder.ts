// ITU-T T.800 table C.2, by state: the chance of the less likely symbol, and the state that follows
// each symbol. The last state is left out, since only the runs in taller blocks use it.
const CHANCES = Uint16Array.from([
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801, 0x3801, 0x3001, 0x2401,
  0x1c01, 0x1601, 0x5601, 0x5401, 0x5101, 0x4801, 0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201,
  0x1c01, 0x1801, 0x1601, 0x1401, 0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1,
  0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025, 0x0015, 0x0009, 0x0005, 0x0001,
]);
const AFTER_LIKELY = Uint8Array.from([
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
  27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 45,
]);
const AFTER_UNLIKELY = Uint8Array.from([
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22,
  23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43,
]);
/** The states in which an unlikely symbol becomes the likely one. */
const SWAPS = Uint8Array.from(CHANCES, (_, state) => Number([0, 6, 14].includes(state)));

/** The adaptive arithmetic decoder of T.800 annex C. */
export class MqDecoder {
  private code = 0;
  private interval = 0x8000;
  private bitsLeft = 0;

  /** A context holds twice its state, plus its likely symbol. */
  constructor(
    private readonly data: Buffer,
    private at: number,
    private readonly end: number,
    private readonly contexts: Uint8Array,
  ) {
    this.code = this.byteAt(at) << 16;
    this.takeByte();
    this.code <<= 7;
    this.bitsLeft -= 7;
  }

  decide(context: number): number {
    const packed = this.contexts[context] ?? 0;
    const state = packed >> 1;
    const likely = packed & 1;
    const chance = CHANCES[state] ?? 0;
    const rest = this.interval - chance;

    let isLikely = rest < chance;
    if (this.code >>> 16 < chance) {
      this.interval = chance;
    } else {
      this.code = (this.code - (chance << 16)) | 0;
      this.interval = rest;
      if (rest >= 0x8000) return likely;
      isLikely = !isLikely;
    }
    this.contexts[context] = isLikely
      ? ((AFTER_LIKELY[state] ?? 0) << 1) | likely
      : ((AFTER_UNLIKELY[state] ?? 0) << 1) | (likely ^ (SWAPS[state] ?? 0));

    do {
      if (this.bitsLeft === 0) this.takeByte();
      this.interval <<= 1;
      this.code <<= 1;
      this.bitsLeft--;
    } while (this.interval < 0x8000);
    return isLikely ? likely : likely ^ 1;
  }

  /** The byte after 0xff carries seven bits, or is a marker, beyond which all bits are ones. */
  private takeByte(): void {
    const isStuffed = this.byteAt(this.at) === 0xff;
    const next = this.byteAt(this.at + 1);
    if (isStuffed && next > 0x8f) {
      this.code = (this.code + 0xff00) | 0;
      this.bitsLeft = 8;
    } else {
      this.at++;
      this.code = (this.code + (next << (isStuffed ? 9 : 8))) | 0;
      this.bitsLeft = isStuffed ? 7 : 8;
    }
  }

  private byteAt(offset: number): number {
    return offset < this.end ? (this.data[offset] ?? 0xff) : 0xff;
  }
}
