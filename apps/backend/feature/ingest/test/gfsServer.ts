import { once } from "node:events";
import { createServer } from "node:http";

import { onTestFinished } from "vitest";

import { writeGrib } from "../../../infra/grib/test/writeGrib";
import { AT_SURFACE, field } from "./fields";

const PATH = /gfs\.(\d{4})(\d\d)(\d\d)\/(\d\d)\/(atmos|wave)\/.*\.f(\d{3})(?:\.grib2)?(\.idx)?$/;

/** Each line is the index's name, level and timing, and the field. */
function contents(product, step, runAtMs, waveHeightM) {
  const timing = step === 0 ? "anl" : `${step} hour fcst`;
  const line = (name, level, value, overrides = {}) => [
    `${name}:${level}:${timing}`,
    field(name, step, value, { runAtMs, ...overrides }),
  ];
  if (product === "wave") {
    return [
      line("UGRD", "surface", 50, AT_SURFACE),
      line("HTSGW", "surface", waveHeightM),
      line("PERPW", "surface", 12),
      line("DIRPW", "surface", 280),
      line("WVHGT", "surface", 0.2),
    ];
  }
  const since = Math.floor((step - 1) / 6) * 6;
  const meanRain = [
    `PRATE:surface:${since}-${step} hour ave fcst`,
    field("PRATE", [since, step], 0, { runAtMs, statistic: "mean" }),
  ];
  return [
    line("PRES", "surface", 101_000),
    line("TMP", "surface", 287.15, AT_SURFACE),
    line("TMP", "2 m above ground", 290.15),
    line("UGRD", "10 m above ground", -2),
    line("VGRD", "10 m above ground", 0),
    ...(step > 0 ? [meanRain] : []),
    line("TCDC", "entire atmosphere", 10),
    line("PRES", "tropopause", 20_000),
  ];
}

/**
 * A stand-in for a file server laid out like NOAA's, on loopback. `runs` maps a run's time to its
 * wave height and last step. `fault(request)` returns true if it has answered in the server's place.
 */
export async function startGfsServer() {
  const gfs = { url: "", runs: new Map(), requests: [], fault: (_request) => false, mostAtOnce: 0 };
  let atOnce = 0;

  function fileAt(path) {
    const [, year, month, day, hour, product, step, isIndex] = PATH.exec(path) ?? [];
    const runAtMs = Date.UTC(year, month - 1, day, hour);
    const { waveHeightM, lastStep = 384 } = gfs.runs.get(runAtMs) ?? { lastStep: -1 };
    if (!(Number(step) <= lastStep)) return null;
    const lines = contents(product, Number(step), runAtMs, waveHeightM);
    const messages = lines.map(([, one]) => writeGrib(one));
    if (!isIndex) return Buffer.concat(messages);
    const index = lines.map(([words], place) => {
      const offset = Buffer.concat(messages.slice(0, place)).length;
      return `${place + 1}:${offset}:d=${year}${month}${day}${hour}:${words}:\n`;
    });
    return Buffer.from(index.join(""));
  }

  const server = createServer(({ url, headers }, response) => {
    gfs.mostAtOnce = Math.max(gfs.mostAtOnce, ++atOnce);
    response.on("close", () => atOnce--);
    const path = url.split("?")[0];
    const file = fileAt(path);
    const [, first, last] = /bytes=(\d+)-(\d*)/.exec(headers.range ?? "") ?? [];
    const body = first ? file?.subarray(Number(first), last ? Number(last) + 1 : undefined) : file;
    const writeHead = () => {
      const range = `bytes ${first}-${Number(first) + body.length - 1}/${file.length}`;
      const length = { "content-length": body.length };
      return first
        ? response.writeHead(206, { ...length, "content-range": range })
        : response.writeHead(200, length);
    };
    const request = { url, path, headers, file, body, response, writeHead };
    gfs.requests.push(request);
    if (gfs.fault(request)) return;
    if (body) writeHead().end(body);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  gfs.url = `http://127.0.0.1:${server.address().port}/pub`;
  return gfs;
}
