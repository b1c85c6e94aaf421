// One server's alert job, in a process that a test can kill.
import { connectDatabase } from "../../../infra/database/connectDatabase";
import { createAlertRig } from "./alertRig";

const [databaseUrl, now, hangAtLat] = process.argv.slice(2);
const { database, close } = await connectDatabase({ databaseUrl, dataDir: null });
const rig = createAlertRig(database, now);

rig.sea.changesAt = (_, { lat }) => {
  if (lat !== Number(hangAtLat)) return;
  console.log("in mid-batch");
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
};
await rig.job.runPass();
await close();
