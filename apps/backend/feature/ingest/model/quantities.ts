import type { GribField } from "../../../infra/grib/gribField";

/** What is kept of a model, each with the range that nature allows, in our units. */
export const QUANTITY_RANGES = {
  waveHeight: [0, 35],
  peakPeriod: [0, 40],
  peakDirection: [-180, 360],
  meanPeriod: [0, 40],
  meanDirection: [-180, 360],
  windSeaHeight: [0, 35],
  windSeaPeriod: [0, 40],
  windSeaDirection: [-180, 360],
  /** Metres a second. */
  windEast: [-88, 88],
  windNorth: [-88, 88],
  waveWindEast: [-88, 88],
  waveWindNorth: [-88, 88],
  airTemp: [-90, 65],
  /** Of the ground, where the node is on land. */
  surfaceTemp: [-100, 90],
  waterTemp: [-100, 90],
  /** Millimetres an hour. */
  rainRate: [0, 500],
  rainMean: [0, 500],
  /** Millimetres. */
  rainSum: [0, 5000],
  /** A sum whose file does not reliably say since when. */
  rainSumUndated: [0, 5000],
  cloud: [0, 100],
  cloudMean: [0, 100],
  cape: [0, 20_000],
  /** The share of a cell that is land. */
  land: [0, 1],
} as const;

export type Quantity = keyof typeof QUANTITY_RANGES;

/** A GRIB value times `factor`, plus `offset`, is in our units. */
export type Meaning = { quantity: Quantity; factor?: number; offset?: number };

type Rule = Meaning & {
  codes: string[];
  /** An instant unless given. */
  statistics?: string[];
  isAtLevel?: (field: GribField) => boolean;
  /** Codes from 192 up mean what their centre says. */
  centre?: number;
};

export const NOAA = 7;
export const ECMWF = 98;

const FROM_KELVIN = { offset: -273.15 };
const FROM_PER_SECOND = { factor: 3600 };

/** Code table 4.5. */
function onLevel(...types: number[]): Pick<Rule, "isAtLevel"> {
  return { isAtLevel: ({ levelType }) => types.includes(levelType) };
}

function aboveGround(metres: number): Pick<Rule, "isAtLevel"> {
  return { isAtLevel: ({ levelType, level }) => levelType === 103 && level === metres };
}

const SURFACE = onLevel(1);
const WHOLE_SKY = onLevel(1, 10, 200);
const MOST_UNSTABLE_PARCEL = 17;

const RULES: Rule[] = [
  { quantity: "waveHeight", codes: ["10.0.3"] },
  { quantity: "peakPeriod", codes: ["10.0.11", "10.0.34"] },
  { quantity: "peakDirection", codes: ["10.0.10", "10.0.46"] },
  { quantity: "meanPeriod", codes: ["10.0.15"] },
  { quantity: "meanDirection", codes: ["10.0.14"] },
  { quantity: "windSeaHeight", codes: ["10.0.5"] },
  { quantity: "windSeaPeriod", codes: ["10.0.6"] },
  { quantity: "windSeaDirection", codes: ["10.0.4"] },
  { quantity: "windEast", codes: ["0.2.2"], ...aboveGround(10) },
  { quantity: "windNorth", codes: ["0.2.3"], ...aboveGround(10) },
  { quantity: "waveWindEast", codes: ["0.2.2"], ...SURFACE },
  { quantity: "waveWindNorth", codes: ["0.2.3"], ...SURFACE },
  { quantity: "airTemp", codes: ["0.0.0"], ...aboveGround(2), ...FROM_KELVIN },
  { quantity: "surfaceTemp", codes: ["0.0.0", "0.0.17"], ...SURFACE, ...FROM_KELVIN },
  { quantity: "waterTemp", codes: ["10.3.0"], ...SURFACE, ...FROM_KELVIN },
  { quantity: "rainRate", codes: ["0.1.7", "0.1.52"], ...FROM_PER_SECOND },
  { quantity: "rainMean", codes: ["0.1.7", "0.1.52"], statistics: ["mean"], ...FROM_PER_SECOND },
  { quantity: "rainSum", codes: ["0.1.8", "0.1.52"], statistics: ["sum"] },
  { quantity: "rainSum", codes: ["0.1.193"], statistics: ["sum"], centre: ECMWF, factor: 1000 },
  { quantity: "rainSumUndated", codes: ["0.1.8"], statistics: ["instant", "unstated"] },
  { quantity: "cloud", codes: ["0.6.1"], ...WHOLE_SKY },
  { quantity: "cloud", codes: ["0.6.192"], centre: ECMWF, factor: 100 },
  { quantity: "cloudMean", codes: ["0.6.1"], statistics: ["mean", "unstated"], ...WHOLE_SKY },
  { quantity: "cape", codes: ["0.7.6"], ...onLevel(1, MOST_UNSTABLE_PARCEL) },
  { quantity: "land", codes: ["2.0.0"] },
];

/** Identifies a field by its content. Null for one that no reading needs. */
export function meaningOf(field: GribField): Meaning | null {
  const matches = ({ codes, statistics = ["instant"], isAtLevel, centre }: Rule): boolean =>
    codes.includes(field.code) &&
    statistics.includes(field.statistic) &&
    (centre === undefined || centre === field.centre) &&
    (isAtLevel?.(field) ?? true);
  return RULES.find(matches) ?? null;
}

export function isQuantity(name: unknown): name is Quantity {
  return typeof name === "string" && Object.hasOwn(QUANTITY_RANGES, name);
}
