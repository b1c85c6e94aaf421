import type { ByteRange } from "../../../infra/source/fileServer";
import { type IndexEntry, rangesOf } from "../../../infra/source/gribIndex";

export type GfsProduct = "atmos" | "wave";

/** Each pattern is matched against "NAME:level:timing". The first that finds anything is taken. */
type Need = { patterns: RegExp[]; essential?: string; isConstant?: boolean };

const NEEDS: Record<GfsProduct, Need[]> = {
  atmos: [
    { patterns: [/^UGRD:10 m above ground:/], essential: "UGRD at 10 m" },
    { patterns: [/^VGRD:10 m above ground:/], essential: "VGRD at 10 m" },
    { patterns: [/^TMP:2 m above ground:/] },
    { patterns: [/^TMP:surface:/] },
    { patterns: [/^PRATE:surface:(?!.* ave )/] },
    { patterns: [/^PRATE:surface:.* ave /, /^APCP:surface:/] },
    { patterns: [/^TCDC:entire atmosphere[^:]*:(?!.* ave )/, /^TCDC:entire atmosphere/] },
    { patterns: [/^CAPE:surface:/] },
    { patterns: [/^LAND:surface:/], isConstant: true },
  ],
  wave: [
    { patterns: [/^HTSGW:/], essential: "HTSGW" },
    { patterns: [/^PERPW:/, /^MWSPER:/, /^(WVPER|WVHGT):/] },
    { patterns: [/^DIRPW:/, /^WWSDIR:/, /^(WVDIR|WVHGT):/] },
  ],
};

/** The parts of a step's file that are worth fetching. */
export function wantedRanges(index: IndexEntry[], product: GfsProduct, step: number): ByteRange[] {
  const matching = (pattern: RegExp): IndexEntry[] =>
    index.filter(({ name, level, timing }) => pattern.test(`${name}:${level}:${timing}`));
  const entries = NEEDS[product].flatMap(({ patterns, essential, isConstant }) => {
    const found = patterns.map(matching).find((matches) => matches.length > 0) ?? [];
    if (essential && found.length === 0) throw new Error(`it lists no ${essential}`);
    return isConstant && step > 0 ? [] : found;
  });
  return rangesOf(entries);
}
