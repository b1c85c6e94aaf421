import type { Position } from "@packages/domain/geo/position";
import type { Region } from "@packages/domain/region/region";

/** What both maps take. Each fills its parent, and is mounted afresh for another region. */
export type PinMapProps = {
  region: Region;
  pin: Position | null;
  onPin(pin: Position): void;
  /** Where to open while there is no pin. The whole region otherwise. */
  start?: Position;
  facingDeg?: number | null;
};
