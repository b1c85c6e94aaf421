import { describe, expect, it } from "vitest";

import { NO_WEATHER } from "@packages/domain/forecast/forecast";
import {
  sampleForecast,
  sampleSite,
  sampleTide,
  TUESDAY_MORNING,
} from "@packages/domain/forecast/test/sampleForecast";
import { answerFor, improvesAt } from "@packages/domain/outlook/answer";
import { outlookFor } from "@packages/domain/outlook/outlook";

import { answerText } from "./answerText";
import { factorTexts } from "./factorText";

const IMPERIAL = { height: "ft", temp: "F", wind: "kn" };
const FLAT = { waveHeightM: 0.1 };
const CHOP = { swellPeriodS: 5 };

function outlook(activity, changes, { time = "08:20", days = 3, site = {} } = {}) {
  const nowMs = Date.parse(`2025-06-10T${time}:00-07:00`);
  return outlookFor(sampleSite(activity, site), sampleForecast(changes, { nowMs }), nowMs, days);
}
const adviceOf = (...outlooks) => answerText(answerFor(outlooks), IMPERIAL).adviceLine;
const advice = (...options) => adviceOf(outlook(...options));

describe("a good hour", () => {
  it("says how long it holds and what ends it", () => {
    expect(
      advice("surf", ({ hour }) => (hour < 11 ? {} : { windSpeedKmh: 33, windDirDeg: 270 })),
    ).toBe("Until 11:00, then the wind blows it out");
    expect(advice("beach", ({ hour }) => ({ seaLevelM: sampleTide(hour, 9) }))).toBe(
      "Until 12:47, then the tide covers the sand",
    );
    expect(
      advice("dive", ({ hour }) => ({ weatherCode: hour === 14 ? 95 : 0, waveHeightM: 0.2 })),
    ).toBe("Until 14:00, then unsafe: thunderstorms possible");
  });

  it("blames the waves that build, not the rain that had already fallen", () => {
    const building = ({ day, hour }) => ({
      weatherCode: day < 0 ? 63 : 0,
      waveHeightM: hour < 12 ? 0.3 : 1,
    });
    expect(advice("dive", building)).toBe("Until 12:00, then waves stir up the water");
  });

  it("calls snow snow", () => {
    expect(advice("beach", ({ hour }) => ({ weatherCode: hour === 12 ? 73 : 0 }))).toBe(
      "Until 12:00, then snow sets in",
    );
  });

  it("lasts all day, or in the afternoon until dusk or closing", () => {
    expect(advice("surf")).toBe("All day");
    expect(advice("surf", undefined, { time: "15:00" })).toBe("Until dusk");
    expect(advice("beach", undefined, { time: "15:00" })).toBe("Until 19:00");
  });

  it("promises nothing past the data", () => {
    expect(advice("surf", ({ day, hour }) => (day === 0 && hour < 12 ? {} : NO_WEATHER))).toBe(
      "Until 12:00, where the forecast ends",
    );
  });

  it("tells a gap from the end of the data", () => {
    expect(advice("surf", ({ hour }) => (hour === 12 ? { swellPeriodS: null } : {}))).toBe(
      "Until 12:00, then the swell period is missing",
    );
  });

  it("names its hour after dark and before dawn", () => {
    expect(advice("surf", undefined, { time: "21:35" })).toBe("Tomorrow 06:00 · All day");
    expect(advice("beach", undefined, { time: "04:00" })).toBe("Today 08:00 · All day");
  });
});

describe("a marginal hour", () => {
  it("names a good window later that day", () => {
    expect(advice("surf", ({ hour }) => (hour >= 10 && hour < 14 ? {} : CHOP))).toBe(
      "Short, choppy waves. Good 10:00–14:00",
    );
  });

  it("otherwise says how long it holds, and when it is next good", () => {
    const rained = ({ day, hour }) => ({ weatherCode: day === -1 && hour === 15 ? 63 : 0 });
    expect(advice("dive", rained)).toBe(
      "Rain yesterday clouds the water. All day. Good from tomorrow 16:00",
    );
  });

  it("blames what will change, not what is always against it", () => {
    const cold = ({ hour }) => ({ seaTempC: 4, seaLevelM: sampleTide(hour, 8) });
    expect(advice("fish", cold)).toBe("Weak tide this hour. Good 10:00–12:00");
  });

  it("says that it is the grade that lasts, not the reason", () => {
    expect(advice("surf", ({ day, hour }) => (day === 0 && hour < 11 ? CHOP : FLAT))).toBe(
      "Short, choppy waves. Marginal until 11:00, then the sea goes flat",
    );
  });

  it("says which hazard could not be checked", () => {
    expect(advice("beach", () => ({ waveHeightM: null }))).toBe(
      "No wave height to rule out a hazard. All day",
    );
  });
});

describe("a poor hour", () => {
  it("gives the first good hour, and a marginal one that comes sooner", () => {
    expect(advice("surf", ({ day }) => (day < 2 ? FLAT : {}))).toBe(
      "The sea is flat. Improves around Thu 06:00",
    );
    expect(advice("surf", ({ day }) => [FLAT, CHOP][day] ?? {})).toBe(
      "The sea is flat. Improves around Thu 06:00; marginal from tomorrow 06:00",
    );
    expect(advice("surf", ({ hour }) => (hour < 15 ? FLAT : CHOP))).toBe(
      "The sea is flat. Improves around 15:00, but only to marginal",
    );
  });

  it("looks only as far as the plan, and dates a day that is a week away", () => {
    const lateSwell = ({ day }) => (day < 7 ? FLAT : {});
    expect(advice("surf", lateSwell)).toBe("The sea is flat. Not in the next 3 days");
    expect(advice("surf", lateSwell, { days: 10 })).toBe(
      "The sea is flat. Improves around Tue 17 Jun 06:00",
    );
  });

  it("counts only the days that have data", () => {
    const endsAt =
      (lastDay) =>
      ({ day, hour }) =>
        day < lastDay || (day === lastDay && hour < 9) ? FLAT : "absent";
    expect(advice("surf", endsAt(4), { days: 10 })).toBe("The sea is flat. Not in the next 4 days");
    expect(advice("surf", endsAt(1))).toBe(
      "The sea is flat. Not before the forecast ends, tomorrow 09:00",
    );
  });

  it("does not take tide tables alone for days with data", () => {
    const tidesOnlyLater = ({ day, hour }) => ({
      ...(day > 0 && NO_WEATHER),
      weatherCode: day > 0 ? null : 63,
      seaLevelM: hour < 16 ? 2 : 0,
    });
    expect(advice("beach", tidesOnlyLater)).toBe(
      "Tide is over the sand. Not before the forecast ends, 19:00",
    );
  });

  it("names every hazard", () => {
    expect(advice("surf", () => ({ waveHeightM: 5, windSpeedKmh: 60 }), { time: "21:35" })).toBe(
      "Tomorrow 06:00 · Unsafe: big waves, strong wind. Not in the next 3 days",
    );
  });

  it("names another spot that improves first, exactly as the user typed it", () => {
    const name = "<b>$& {{time}} $t(unsafe)";
    const cove = outlook("surf", ({ hour }) => (hour < 12 ? { waveHeightM: 9 } : {}), {
      site: { id: "cove", name },
    });
    expect(
      adviceOf(
        outlook("surf", () => FLAT),
        cove,
      ),
    ).toBe(`The sea is flat. Improves around 12:00 at ${name}`);
  });
});

describe("an hour without a grade", () => {
  it("names what is missing", () => {
    expect(advice("fish", () => ({ seaTempC: null }))).toBe("No water temperature for this hour");
    expect(advice("surf", () => ({ swellPeriodS: null, swellDirDeg: null }))).toBe(
      "No swell period or swell direction for this hour",
    );
  });

  it("tells an inland pin to move", () => {
    const inland = outlook("fish", () => ({ seaLevelM: null, seaTempC: null, waveHeightM: null }));
    inland.timeline.sources.tide = null;
    expect(adviceOf(inland)).toBe("No tide data for this point, move pin offshore");
  });
});

it("reads a whole card out in one go", () => {
  expect(answerText(answerFor([outlook("surf")]), IMPERIAL).spoken).toBe(
    "Surf, North Reef: Good. 3–4 ft, 15 s W, 3 kn offshore. All day.",
  );
});

it("sets each factor's reading against its need, worst first", () => {
  const surf = outlook("surf", () => ({ swellPeriodS: 10, windSpeedKmh: 37, windDirDeg: 270 }));
  const rows = factorTexts(surf, surf.ahead[0], IMPERIAL).map(
    ({ name, reading, need, outcome }) => [name, reading, need, outcome],
  );
  expect(rows.slice(0, 2)).toEqual([
    ["Wind", "20 kn W, onshore", "Best offshore or up to 5 kn; unsafe from 27 kn", "Fails"],
    ["Swell period", "10 s", "Best from 14 s", "−13"],
  ]);
});

describe("what is not known, or does not last", () => {
  it("keeps rain that may be a thunderstorm from being good", () => {
    const surfIn = (weatherCode) => {
      const forecast = sampleForecast(() => ({ weatherCode }));
      forecast.sources.weather.lacksThunder = true;
      return outlookFor(sampleSite("surf"), forecast, TUESDAY_MORNING, 3);
    };
    expect(adviceOf(surfIn(63))).toBe("No thunder forecast to rule out a hazard. All day");
    expect(answerFor([surfIn(63)]).hour.verdict).toBe("marginal");
    expect(answerFor([surfIn(3)]).hour.verdict).toBe("good");
  });

  it("does the same for the hour after that rain", () => {
    const forecast = sampleForecast(({ hour }) => ({ weatherCode: hour === 7 ? 65 : 0 }));
    forecast.sources.weather.lacksThunder = true;
    const { ahead } = outlookFor(sampleSite("surf"), forecast, TUESDAY_MORNING, 3);
    expect(ahead.slice(0, 2).map(({ verdict }) => verdict)).toEqual(["marginal", "good"]);
  });

  it("says why an inland pin never gets better", () => {
    const forecast = sampleForecast(({ day }) => ({ seaLevelM: null, windSpeedKmh: day ? 6 : 50 }));
    forecast.sources.tide = null;
    expect(adviceOf(outlookFor(sampleSite("fish"), forecast, TUESDAY_MORNING, 3))).toBe(
      "Unsafe: strong wind. No tide data for this point, move pin offshore",
    );
  });

  it("calls a beach narrow from the minute that it is", () => {
    const rising = ({ hour }) => ({ seaLevelM: sampleTide(hour, 5.3) });
    const figureAt = (time) =>
      answerText(answerFor([outlook("beach", rising, { time })]), IMPERIAL).figure;
    expect([figureAt("08:01"), figureAt("08:20")]).toEqual(["Sand exposed", "Narrow beach"]);
  });

  it("does not grade the dark minutes before dawn as now", () => {
    const forecast = sampleForecast();
    forecast.daylight[2].dawn = "2025-06-10T12:28:00.000Z";
    const at = (time) =>
      adviceOf(outlookFor(sampleSite("dive"), forecast, Date.parse(`2025-06-10T${time}-07:00`), 3));
    expect([at("05:01"), at("05:30")]).toEqual(["Today 06:00 · All day", "All day"]);
  });
});

describe("what lies just past the advice", () => {
  const stormFrom =
    (start, before) =>
    ({ day, hour }) =>
      day === 0 && hour >= start && hour < 16 ? { weatherCode: 95 } : before(hour);

  it("names a hazard that ends a lull", () => {
    const lull = (kmh) => stormFrom(13, (hour) => ({ windSpeedKmh: hour < 12 ? kmh : 5 }));
    expect(advice("beach", lull(60))).toBe(
      "Unsafe: strong wind. Improves around 12:00. Unsafe 13:00–17:00: thunderstorms possible",
    );
    expect(advice("beach", lull(36))).toBe(
      "Very windy. Good 12:00–13:00. Unsafe 13:00–17:00: thunderstorms possible",
    );
  });

  it("names a hazard up to two hours after a grade ends", () => {
    const drizzle = (hour) => ({ weatherCode: hour >= 12 ? 51 : 0 });
    expect(advice("beach", stormFrom(14, drizzle))).toBe(
      "Until 12:00, then light rain starts. Unsafe 14:00–17:00: thunderstorms possible",
    );
    expect(advice("beach", stormFrom(15, drizzle))).toBe("Until 12:00, then light rain starts");
  });

  it("names a hazard at the end of a long window, or at closing time", () => {
    const earlyWind = (hour) => ({ windSpeedKmh: hour < 9 ? 36 : 5 });
    expect(advice("beach", stormFrom(13, earlyWind))).toContain("09:00–13:00. Unsafe 13:00–17:00");
    const gale = ({ day, hour }) => ({ windSpeedKmh: day > 0 || hour >= 19 ? 70 : 5 });
    expect(advice("beach", gale, { time: "17:20" })).toBe(
      "Until 19:00. Unsafe from 19:00: strong wind",
    );
  });

  it("gives each spot's hazard its spot, and one that they share none", () => {
    const first = outlook(
      "surf",
      stormFrom(12, (hour) => (hour < 10 ? {} : CHOP)),
      { site: { name: "Alpha" } },
    );
    const second = (start) =>
      outlook(
        "surf",
        stormFrom(start, (hour) => (hour < 10 ? CHOP : {})),
        { site: { id: "bravo", name: "Bravo" } },
      );
    expect(adviceOf(first, second(11))).toMatch(
      /at Bravo\. Unsafe 11:00–17:00 at Bravo: thunder.*\. Unsafe 12:00–17:00 at Alpha: thunder/,
    );
    expect(adviceOf(first, second(12))).toMatch(/at Bravo\. Unsafe 12:00–17:00: [^.]*$/);
  });

  it("names the spot that takes over from a good one", () => {
    const first = outlook("surf", ({ hour }) => (hour < 11 ? {} : FLAT));
    const site = { id: "bravo", name: "Bravo" };
    const second = outlook("surf", ({ hour }) => (hour >= 12 && hour < 16 ? {} : FLAT), { site });
    expect(adviceOf(first, second)).toBe(
      "Until 11:00, then the sea goes flat. Good 12:00–16:00 at Bravo",
    );
    expect(improvesAt(answerFor([first, second]))).toBeNull();
  });

  it("does not take a tide table for a forecast", () => {
    expect(advice("beach", () => ({ ...NO_WEATHER, seaLevelM: 3 }))).toBe(
      "Tide is over the sand. No forecast to say when it improves",
    );
  });

  it("shows waves and wind that are near their limits", () => {
    const details = (activity, readings) =>
      answerText(answerFor([outlook(activity, () => readings)]), IMPERIAL).details;
    expect(details("beach", { waveHeightM: 2.9 })).toMatch(/ · waves 9\.5 ft$/);
    expect(details("fish", { waveHeightM: 1.9 })).not.toContain("waves");
    expect(details("dive", { windSpeedKmh: 39 })).toMatch(/ · 21 kn$/);
  });
});
