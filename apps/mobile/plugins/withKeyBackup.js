const { mkdir, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const { keyFile } = require("./keyBackup.json");

// Naming one file leaves out all others, so a new install gets the key but makes its own ID.
const KEY_ONLY = `<include domain="file" path="${keyFile}" />`;

/** By the manifest attribute that points to them: Android 11 and older, then 12 and newer. */
const RULES = {
  "android:fullBackupContent": {
    name: "key_backup_rules",
    xml: `<full-backup-content>${KEY_ONLY}</full-backup-content>`,
  },
  "android:dataExtractionRules": {
    name: "key_extraction_rules",
    xml: `<data-extraction-rules>
  <cloud-backup>${KEY_ONLY}</cloud-backup>
  <device-transfer>${KEY_ONLY}</device-transfer>
</data-extraction-rules>`,
  },
};

function pointToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:allowBackup"] = "true";
  for (const [attribute, { name }] of Object.entries(RULES)) {
    application.$[attribute] = `@xml/${name}`;
  }
  return config;
}

async function writeRules(config) {
  for (const { name, xml } of Object.values(RULES)) {
    const path = join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${name}.xml`);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return config;
}

/** Android wipes secure storage on uninstall, so its backup carries a copy of the restore key. */
module.exports = function withKeyBackup(config) {
  return withDangerousMod(withAndroidManifest(config, pointToRules), ["android", writeRules]);
};
