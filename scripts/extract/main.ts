// Remakes the coastline, map outline and tide station data that the project commits.
import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CHARTED_KM } from "@apps/backend/infra/coast/createCoastline";
import { createLand } from "@apps/backend/infra/coast/land";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { OUTLINE_MARGIN_KM } from "@packages/domain/region/outline";
import { packPositions } from "@packages/domain/region/outlinePacking";
import { REGIONS, regionNear } from "@packages/domain/region/region";

import { extractGauges } from "./gaugeList";
import { areaKm2, openLandMap } from "./landRings";
import { type ShorePoint, shorePointsOf } from "./shorePoints";
import { installSources } from "./sources";
import { markShores } from "./tideMarks";

/** Anything smaller is a rock, and anything thinner a breakwater or a bar. */
const ISLAND_KM2 = 0.25;
const ISLAND_WIDTH_KM = 0.1;
const OUTLINE_TOLERANCE_M = 200;
/** A gauge this far from any mapped water stands in a harbour that the map leaves out. */
const UNMAPPED_KM = 1;

function isSolid(ring: readonly Position[]): boolean {
  const lengthKm = ring.reduce((km, to, index) => km + distanceKm(ring[index - 1] ?? to, to), 0);
  const km2 = Math.abs(areaKm2(ring));
  return km2 >= ISLAND_KM2 && (2 * km2) / lengthKm >= ISLAND_WIDTH_KM;
}

function packShores(points: readonly ShorePoint[], kind: ShorePoint["kind"]): object {
  const kept = points.filter((point) => point.kind === kind && regionNear(point));
  return { positions: packPositions(kept), facingsDeg: kept.map(({ facingDeg }) => facingDeg) };
}

function write(name: string, data: object): void {
  const text = `${JSON.stringify(data)}\n`;
  writeFileSync(new URL(`../../${name}.generated.json`, import.meta.url), text);
  console.log(`${name}: ${Math.round(text.length / 1000)} KB`);
}

const modules = installSources(process.argv[2] ?? join(tmpdir(), "ocean-conditions-sources"));
const map = openLandMap(modules, REGIONS, CHARTED_KM);

const outlines = REGIONS.map((region) => [
  region.id,
  map.around([region], OUTLINE_MARGIN_KM, OUTLINE_TOLERANCE_M).filter(isSolid).map(packPositions),
]);
write("packages/domain/region/outlines", Object.fromEntries(outlines));

const gaugeList = await extractGauges(modules);
write("apps/backend/infra/tide/gauges", gaugeList);

const rings = map.around(REGIONS, CHARTED_KM).filter(isSolid);
const land = createLand(rings);
const unmappedWater = gaugeList.gauges.filter(
  (gauge) => land.contains(gauge) && !land.nearestEdge(gauge, UNMAPPED_KM),
);
write("apps/backend/infra/coast/land", {
  rings: rings.map(packPositions),
  unmappedWater: packPositions(unmappedWater),
});

// Where the map is cut off, the edge of the land is no shore.
const shores = rings
  .flatMap((ring) => shorePointsOf(ring, land))
  .filter((point) => regionNear(point, CHARTED_KM - 1));
write("apps/backend/infra/coast/shores", {
  ocean: packShores(shores, "ocean"),
  gulf: packShores(shores, "gulf"),
  cove: packShores(shores, "cove"),
});
write("apps/backend/infra/tide/marks", markShores(land, shores, gaugeList));
