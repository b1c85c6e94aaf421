import { unpackPositions } from "@packages/domain/region/outlinePacking";

import type { Coastline, Shore } from "./coastline";
import { createCoastline } from "./createCoastline";
import { createLand } from "./land";
import packedLand from "./land.generated.json";
import packedShores from "./shores.generated.json";

let loaded: Coastline | undefined;

/** All regions at once, so that no request waits for its own to be unpacked. */
export function loadCoastline(): Coastline {
  loaded ??= createCoastline({
    land: createLand(packedLand.rings.map(unpackPositions)),
    oceanShores: unpackShores(packedShores.ocean),
    gulfShores: unpackShores(packedShores.gulf),
    coveShores: unpackShores(packedShores.cove),
    unmappedWater: unpackPositions(packedLand.unmappedWater),
  });
  return loaded;
}

function unpackShores({ positions, facingsDeg }: typeof packedShores.ocean): Shore[] {
  return unpackPositions(positions).map(({ lat, lon }, index) => ({
    lat,
    lon,
    facingDeg: facingsDeg[index] ?? Number.NaN,
  }));
}
