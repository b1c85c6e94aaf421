import { MqDecoder } from "./mqDecoder";
import type { CodeBlock } from "./rowPackets";

// In a single row a coefficient has only two neighbours, so 8 of the standard's 19 contexts occur.
// The first three are for a coefficient that is still zero, by how many of its neighbours are not.
const SIGN_CONTEXT = 3;
const FIRST_REFINEMENT_CONTEXT = 5;
const REFINEMENT_CONTEXT = 7;
const FIRST_CONTEXTS = Uint8Array.of(4 << 1, 0, 0, 0, 0, 0, 0, 0);

const PROPAGATION = 0;
const REFINEMENT = 1;
const CLEAN_UP = 2;

// Reused from block to block, with a blank place at each end. A sign is 0 until a bit is found.
const contexts = new Uint8Array(FIRST_CONTEXTS.length);
const signs = new Int8Array(64 + 2);
const magnitudes = new Int32Array(signs.length);
const lastPlanes = new Int8Array(signs.length);

/** T.800 annex D for a block one sample high: fills `coefficients`, bit plane by bit plane. */
export function decodeRowBlock(data: Buffer, block: CodeBlock, coefficients: Int32Array): void {
  const width = coefficients.length;
  contexts.set(FIRST_CONTEXTS);
  signs.fill(0);
  magnitudes.fill(0);
  lastPlanes.fill(-1);
  const decoder = new MqDecoder(data, block.start, block.end, contexts);

  let plane = block.planes - 1;
  for (let count = CLEAN_UP; count < CLEAN_UP + block.passes; count++) {
    const pass = count % 3;
    if (pass === PROPAGATION) plane--;
    if (pass === REFINEMENT) refine(decoder, width, plane);
    else findSignificant(decoder, width, plane, pass === PROPAGATION ? 1 : 0);
  }
  for (let x = 1; x <= width; x++) coefficients[x - 1] = (signs[x] ?? 0) * (magnitudes[x] ?? 0);
}

function findSignificant(
  decoder: MqDecoder,
  width: number,
  plane: number,
  minNeighbours: number,
): void {
  for (let x = 1; x <= width; x++) {
    if (signs[x] !== 0 || lastPlanes[x] === plane) continue;
    const left = signs[x - 1] ?? 0;
    const right = signs[x + 1] ?? 0;
    const neighbours = (left & 1) + (right & 1);
    if (neighbours < minNeighbours) continue;

    lastPlanes[x] = plane;
    if (decoder.decide(neighbours) === 0) continue;
    const leaning = left + right;
    const isNegative = decoder.decide(SIGN_CONTEXT + (leaning === 0 ? 0 : 1)) ^ (leaning >>> 31);
    signs[x] = 1 - 2 * isNegative;
    magnitudes[x] = 1 << plane;
  }
}

function refine(decoder: MqDecoder, width: number, plane: number): void {
  for (let x = 1; x <= width; x++) {
    const above = (magnitudes[x] ?? 0) >> (plane + 1);
    if (above === 0) continue;
    const hasNeighbour = ((signs[x - 1] ?? 0) | (signs[x + 1] ?? 0)) & 1;
    const context = above > 1 ? REFINEMENT_CONTEXT : FIRST_REFINEMENT_CONTEXT + hasNeighbour;
    magnitudes[x] = (magnitudes[x] ?? 0) | (decoder.decide(context) << plane);
  }
}
