// Fails if a phone bundle in dist/ contains a module from dev/ or test/.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

for (const platform of ["android", "ios"]) {
  const directory = new URL(`../dist/_expo/static/js/${platform}/`, import.meta.url);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(new URL(mapName, directory), "utf8"));
  const appSources = sources.filter((source) => !source.includes("node_modules/"));

  assert(
    appSources.some((source) => source.includes("src/registerApp")),
    `The ${platform} source map lacks src/registerApp`,
  );
  assert.deepEqual(
    appSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source)),
    [],
  );
  console.log(`${platform}: ${appSources.length} app modules, none from dev/ or test/`);
}
