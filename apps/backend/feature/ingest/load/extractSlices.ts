import { groupBy } from "@packages/domain/list/groupBy";
import { clamp } from "@packages/domain/number/clamp";
import { isoTime } from "@packages/domain/time/durations";

import type { GribField } from "../../../infra/grib/gribField";
import { readGribFields } from "../../../infra/grib/readGrib";
import { gridKey, keptGridOf } from "../model/keptGrid";
import { type Meaning, meaningOf, QUANTITY_RANGES, type Quantity } from "../model/quantities";
import { packValues, type Slice, valueAt } from "../model/slice";

/** About five whole GFS runs. A few bytes of GRIB can claim any number of values. */
const MAX_VALUES = 100_000_000;

const WAVE_FALL_BACKS: Quantity[] = [
  "meanPeriod",
  "meanDirection",
  "windSeaHeight",
  "windSeaPeriod",
  "windSeaDirection",
];

type Wanted = { field: GribField; meaning: Meaning };

function decode({ field, meaning: { quantity, factor = 1, offset = 0 } }: Wanted): Slice {
  const { centre, runAtMs, startMs, endMs, grid } = field;
  const [min, max] = QUANTITY_RANGES[quantity];
  // Packing can carry a value just past a bound, such as -0.1% of cloud.
  const slack = Math.min(1, (max - min) / 100);
  const values = field.valuesAt(keptGridOf(grid).nodes).map((raw) => {
    const value = raw * factor + offset;
    if (value < min - slack || value > max + slack) {
      const found = `${quantity} for ${isoTime(endMs)} reads ${Number(value.toPrecision(4))}`;
      throw new Error(`damaged data: ${found}, outside ${min} to ${max}`);
    }
    return clamp(value, min, max);
  });
  return { quantity, centre, runAtMs, startMs, endMs, grid, ...packValues(values) };
}

function isPeakEverywhere(slices: Slice[]): boolean {
  const [height, period, direction] = ["waveHeight", "peakPeriod", "peakDirection"].map((name) =>
    slices.find(({ quantity }) => quantity === name),
  );
  if (!height || !period || !direction) return false;
  return height.levels.every(
    (_, slot) =>
      Number.isNaN(valueAt(height, slot)) ||
      !Number.isNaN(valueAt(period, slot) + valueAt(direction, slot)),
  );
}

/** Wave fields are slow to decode, so a step's fall-backs are read only if they could be needed. */
function decodeStep(step: Wanted[]): Slice[] {
  const isFallBack = ({ meaning }: Wanted): boolean => WAVE_FALL_BACKS.includes(meaning.quantity);
  const slices = step.filter((wanted) => !isFallBack(wanted)).map(decode);
  return isPeakEverywhere(slices) ? slices : [...slices, ...step.filter(isFallBack).map(decode)];
}

/** What the regions need of a file, given as runs of whole messages. Throws if any of it is bad. */
export function extractSlices(pieces: Iterable<Uint8Array>): Slice[] {
  let slices: Slice[] = [];
  let valueCount = 0;
  for (const piece of pieces) {
    const wanted: Wanted[] = [];
    for (const field of readGribFields(piece)) {
      const meaning = meaningOf(field);
      const nodeCount = meaning ? keptGridOf(field.grid).nodes.length : 0;
      if (meaning && nodeCount > 0) wanted.push({ field, meaning });
      valueCount += nodeCount;
      if (valueCount > MAX_VALUES) {
        throw new Error(
          `it holds over ${MAX_VALUES / 1e6} million values near the regions; split it`,
        );
      }
    }
    const steps = groupBy(wanted, ({ field }) =>
      [field.centre, field.runAtMs, field.endMs, gridKey(field.grid)].join(),
    );
    slices = slices.concat([...steps.values()].flatMap(decodeStep));
  }
  return slices;
}
