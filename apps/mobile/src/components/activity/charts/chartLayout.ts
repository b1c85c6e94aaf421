import { RADIANS_PER_DEGREE } from "@packages/domain/geo/angles";
import { clamp } from "@packages/domain/number/clamp";
import type { GradedHour } from "@packages/domain/outlook/outlook";

import { isMarked } from "../../verdict/HourAxis";
import type { Series } from "./series";

export const PLOT_HEIGHT = 72;
/** Arrows and weather icons have a lane to themselves at the bottom. */
export const LANE_HEIGHT = 20;
/** Room for the label of the highest value. */
const LABEL_ROOM = 18;
const FLOOR = PLOT_HEIGHT - LANE_HEIGHT - 2;
const ARROW_EVERY_HOURS = 2;

type Point = { x: number; y: number };

/** The strings are SVG path data. */
export type ChartLayout = {
  /** Broken where a reading is missing. */
  line: string;
  /** Over the hours that are not usable. */
  shade: string;
  /** Above the labels of the axis that the charts share. */
  grid: string;
  arrows: string;
  /** For each hour; null without a reading. */
  points: (Point | null)[];
  peak: (Point & { value: number }) | null;
};

/** Each of the day's hours has an equal slot, however many there are. */
export function slotMiddle(index: number, count: number, width: number): number {
  return (width * (index + 0.5)) / count;
}

export function slotAt(x: number, count: number, width: number): number {
  return clamp(Math.floor((count * x) / width), 0, count - 1);
}

function at({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** From tail to tip and then the barbs, with north up. It points away from `fromDeg`. */
function arrow(x: number, fromDeg: number): string {
  const towards = (degrees: number, length: number): string =>
    at({
      x: x + length * Math.sin(degrees * RADIANS_PER_DEGREE),
      y: PLOT_HEIGHT - LANE_HEIGHT / 2 - length * Math.cos(degrees * RADIANS_PER_DEGREE),
    });
  const tip = towards(fromDeg + 180, 6);
  const barbs = `M${towards(fromDeg + 115, 4)}L${tip}L${towards(fromDeg - 115, 4)}`;
  return `M${towards(fromDeg, 6)}L${tip}${barbs}`;
}

export function layOutChart(
  hours: readonly GradedHour[],
  { plots, comesFrom, leastRange, startsAtZero }: Series,
  width: number,
): ChartLayout {
  const xOf = (index: number): number => slotMiddle(index, hours.length, width);
  const values = hours.map(({ conditions }) => conditions.readings[plots]);
  const known = values.filter((value) => value !== null);
  const highest = Math.max(...known);
  const bottom = startsAtZero ? 0 : Math.min(...known);
  const scale = (FLOOR - LABEL_ROOM) / Math.max(leastRange, highest - bottom);
  const points = values.map((value, index) =>
    value === null ? null : { x: xOf(index), y: FLOOR - (value - bottom) * scale },
  );
  const peak = points[values.indexOf(highest)];
  const slot = width / hours.length;
  return {
    points,
    peak: peak ? { ...peak, value: highest } : null,
    // A run begins with a stroke of no length, so that a lone reading shows as a dot.
    line: points
      .map((point, index) => {
        if (!point) return "";
        return points[index - 1] ? `L${at(point)}` : `M${at(point)}h0`;
      })
      .join(""),
    shade: hours
      .map(({ usable }, index) =>
        usable ? "" : `M${index * slot} 0h${slot}V${PLOT_HEIGHT}h${-slot}z`,
      )
      .join(""),
    grid: hours
      .map((hour, index) => (isMarked(hour) ? `M${index * slot} 0V${PLOT_HEIGHT}` : ""))
      .join(""),
    arrows: hours
      .map(({ conditions }, index) => {
        const fromDeg = comesFrom ? conditions.readings[comesFrom] : null;
        return fromDeg === null || index % ARROW_EVERY_HOURS !== 0
          ? ""
          : arrow(xOf(index), fromDeg);
      })
      .join(""),
  };
}
