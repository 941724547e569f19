const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

/** @type {import("expo/config-plugins").Mod} */
async function copyRulesFile(modConfig) {
  const fileName = `${RESOURCE_NAME}.xml`;
  const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.mkdir(xmlDirectory, { recursive: true });
  await fs.copyFile(path.join(__dirname, fileName), path.join(xmlDirectory, fileName));
  return modConfig;
}

/**
 * From Android 12, `allowBackup: false` stops only the cloud backup. A transfer would copy the
 * queued texts to the new phone, and both phones would send them.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withDeviceTransferDisabled(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", copyRulesFile]), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
