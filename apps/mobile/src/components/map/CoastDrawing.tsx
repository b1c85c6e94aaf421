import { type ReactElement, useMemo } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { clamp } from "@packages/domain/number/clamp";
import { landOutlineOf } from "@packages/domain/region/outline";

import { MAP_TEST_IDS } from "../../testing/mapTestIds";
import { usePalette } from "../../theme/usePalette";
import { type MapView, type Plane, type Point, type Size, toScreen } from "./mapView";
import { PIN_HEIGHT } from "./useMapGestures";

const PIN_SHAPE = `M0 0L-9.5 ${6 - PIN_HEIGHT}A11.2 11.2 0 1 1 9.5 ${6 - PIN_HEIGHT}Z`;
const FACING_ARROW = "M0 0V-52M-6 -44L0 -52L6 -44";

type CoastDrawingProps = {
  regionId: string;
  plane: Plane;
  view: MapView;
  size: Size;
  pinAt: Point | null;
  facingDeg: number | null;
};

function landPath(regionId: string, plane: Plane): string {
  return landOutlineOf(regionId)
    .map((ring) => ring.map(plane.toKm).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`))
    .map((corners) => `M${corners.join("L")}Z`)
    .join("");
}

export function CoastDrawing({
  regionId,
  plane,
  view,
  size,
  pinAt,
  facingDeg,
}: CoastDrawingProps): ReactElement {
  const palette = usePalette();
  // One element for all views, so that a drag only changes the transform around it.
  const land = useMemo(
    () => (
      <Path
        d={landPath(regionId, plane)}
        fillRule="evenodd"
        fill={palette.land}
        stroke={palette.edge}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    ),
    [regionId, plane, palette],
  );
  const origin = toScreen(view, size, { x: 0, y: 0 });

  /** A box about the region's middle, cut just outside the screen so that it stays cheap to draw. */
  function boxPath(half: Point): string {
    const x = (side: number): number =>
      clamp(origin.x + side * half.x * view.scale, -2, size.width + 2);
    const y = (side: number): number =>
      clamp(origin.y + side * half.y * view.scale, -2, size.height + 2);
    return `M${x(-1)} ${y(-1)}H${x(1)}V${y(1)}H${x(-1)}Z`;
  }

  return (
    <Svg {...size}>
      <Rect {...size} fill={palette.sea} />
      <G transform={`translate(${origin.x} ${origin.y}) scale(${view.scale})`}>{land}</G>
      <Path
        d={boxPath({ x: Infinity, y: Infinity }) + boxPath(plane.charted)}
        fillRule="evenodd"
        fill={palette.page}
      />
      <Path d={boxPath(plane.box)} fill="none" stroke={palette.edge} strokeDasharray="4 4" />
      {pinAt && (
        <G testID={MAP_TEST_IDS.pin} transform={`translate(${pinAt.x} ${pinAt.y})`}>
          {facingDeg !== null && (
            <Path
              d={FACING_ARROW}
              transform={`rotate(${facingDeg})`}
              fill="none"
              stroke={palette.ink}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )}
          <Path d={PIN_SHAPE} fill={palette.accent} stroke={palette.card} strokeWidth={1.5} />
          <Circle cy={-PIN_HEIGHT} r={4} fill={palette.card} />
        </G>
      )}
    </Svg>
  );
}
