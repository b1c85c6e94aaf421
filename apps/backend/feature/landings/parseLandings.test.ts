import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { parseLandings } from "./parseLandings";

const read = (text) => parseLandings(Buffer.from(text), "socal");

const CLEAN = [
  {
    regionId: "socal",
    date: "2025-03-14",
    port: "São Pedro",
    species: "Bass, kelp",
    count: 12,
    quantityKg: 1250.5,
  },
  {
    regionId: "socal",
    date: "2025-03-04",
    port: "Dana Point",
    species: "Bonito",
    count: 3,
    quantityKg: null,
  },
];

test.each(
  Object.entries({
    clean: `date,port,species,count,kg\n2025-03-04,Dana Point,Bonito,3,\n2025-03-14,São Pedro,"Bass, kelp",12,1250.5\n`,
    "other order and case": `SPECIES, Weight (kg), Landing_Date, Count, Harbour, Price per kg\r\nBonito, -, 2025/3/4, 3, Dana Point, 9\r\n"Bass, kelp" , "1,250.5", 2025-03-14 06:30, 12.0, São Pedro, 9`,
    "semicolons, a mark, a title and empty rows": `\uFEFFLandings, March;;;;\n;;;;\n"Date";"Port";"Species";"Count";"kg"\n\n04.03.2025;Dana Point;Bonito;3;\n;;;;\n14.03.2025;São Pedro;Bass, kelp;12;1.250,5\nTotal;;;15;1.250,5`,
    "other amounts, and a sum for each port": `date;port;species;Angler count;Fish count;Avg weight (kg);Weight (kg)\n2025-03-04;Dana Point;Bonito;9;3;2;\n2025-03-04;Dana Point;Total;9;3;2;\n2025-03-14;São Pedro;Bass, kelp;9;12;104,2;1250,5`,
    "tabs, month first": `date\tport\tspecies\tcount\tkg\n3/4/25\tDana Point\tBonito\t3\n3/14/25\tSão Pedro\tBass, kelp\t12\t1250.5 kg`,
    "named months": `date;port;species;count;kg\n4-Mar-25;Dana Point;Bonito;3;\nFriday, March 14th, 2025;São Pedro;Bass, kelp;12;1 250,5`,
  }),
)("a saved file reads like a clean one: %s", (_name, text) => {
  expect(read(text)).toEqual({ catches: CLEAN, problems: [] });
});

test('between commas, "1,250" is plain in pounds and in doubt in kilograms', () => {
  const file = (unit) => `date,port,species,${unit}\n2025-03-04,Hilo,Ahi,"1,250"`;
  expect(read(file("lb")).catches).toMatchObject([{ quantityKg: expect.closeTo(567, 0) }]);
  expect(read(file("kg")).problems).toEqual([expect.stringContaining("could be 1250 or 1.25")]);
});

test("pounds become kilograms", () => {
  const { catches } = read("date,port,species,lbs\n2025-03-04,Hilo,Ahi,100");
  expect(catches).toMatchObject([{ quantityKg: 45.359, count: null }]);
});

test("a heading settles which way round a date goes", () => {
  const { catches } = read("Date (dd/mm/yyyy),port,species,kg\n03/04/2025,Hilo,Ahi,1");
  expect(catches).toMatchObject([{ date: "2025-04-03" }]);
});

describe("a bad row is named by its line, and the others are kept", () => {
  test.each([
    ["03/04/2025;Hilo;Ahi;1;", "could be day first or month first"],
    ["2025-02-30;Hilo;Ahi;1;", "is not a date"],
    ["45720;Hilo;Ahi;1;", "is not a date"],
    ["2025-03-04;;Ahi;1;", "the port is empty"],
    ["2025-03-04;Hilo;Ahi;;", "neither a count nor a weight"],
    ["2025-03-04;Hilo;Ahi;2,5;", "is not a whole number"],
    ["2025-03-04;Hilo;Ahi;;-4", "is not a number"],
    ["2025-03-04;Hilo;Ahi;;4 lb", "is not a number"],
    ["2025-03-04;Hilo;Ahi;;1,250", "could be 1250 or 1.25"],
    ["2025-03-04;Hilo;Ahi;;1;5", "more cells"],
    ["2025-03-04;S\uFFFDo Pedro;Ahi;1;", "UTF-8"],
  ])("%s", (row, cause) => {
    const { catches, problems } = read(
      `March\n\ndate;port;species;count;kg\n2025-03-01;Kona;Ono;2;\n${row}`,
    );
    expect(catches).toMatchObject([{ species: "Ono" }]);
    expect(problems).toEqual([expect.stringMatching(new RegExp(`^line 5: .*${cause}`))]);
  });
});

test("dates that go both ways in one file settle nothing", () => {
  const rows = ["13/03/2025", "03/14/2025", "03/04/2025"].map((date) => `${date},Hilo,Ahi,1`);
  const { catches, problems } = read(`date,port,species,kg\n${rows.join("\n")}`);
  expect(catches.map(({ date }) => date)).toEqual(["2025-03-14", "2025-03-13"]);
  expect(problems).toEqual([expect.stringContaining("line 4")]);
});

test.each([
  ["", "no row has the headings"],
  ["date,port,species,weight\n", "line 1: no column is headed count, kg or lb"],
  ["sale date,landing date,port,species,kg\n", "could be the date column"],
  ['date,port,species,kg\n2025-03-04,"Hilo,Ahi,1\n', "line 2"],
])("an unfit file is refused: %j", (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test("whatever the notation, a row is read right or reported, never misread", () => {
  const landing = fc.record({
    day: fc.integer({ min: 19_000, max: 22_000 }),
    grams: fc.integer({ min: 0, max: 5_000_000 }),
  });
  const locale = fc.constantFrom("en-US", "en-GB", "de-DE", "fr-FR", "pt-BR", "de-CH", "ja-JP");
  fc.assert(
    fc.property(fc.array(landing, { minLength: 1, maxLength: 4 }), locale, (landings, locale) => {
      const rows = landings.map(({ day, grams }, index) => {
        const date = new Date(day * 86_400_000).toLocaleDateString(locale, { timeZone: "UTC" });
        return `${date};Hilo;${index};${(grams / 1000).toLocaleString(locale)}`;
      });
      const { catches, problems } = read(`date;port;species;kg\n${rows.join("\n")}`);
      expect(catches.length + problems.length).toBe(landings.length);
      for (const { species, date, quantityKg } of catches) {
        const { day, grams } = landings[species];
        expect([Date.parse(date), quantityKg]).toEqual([day * 86_400_000, grams / 1000]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
