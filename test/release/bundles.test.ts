import { transformSync } from "esbuild";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { before, describe, test } from "node:test";
import { ADDRESSES, expo, WORK_FOLDER } from "./expo";

const OUTPUT = path.join(WORK_FOLDER, "bundles");
const read = (file) => readFileSync(path.join(OUTPUT, file), "utf8");

/** Hosts that libraries name and the app never calls. Read the code around a new one before adding it. */
const ONLY_NAMED = [
  // Links in error messages.
  "dev.to",
  "docs.expo.dev",
  "docs.swmansion.com",
  "github.com",
  "react-native-async-storage.github.io",
  "react.dev",
  "react.i18next.com",
  "reactnavigation.org",
  // Names of schemas and XML namespaces.
  "json-schema.org",
  "ns.adobe.com",
  "purl.org",
  "www.aiim.org",
  "www.w3.org",
  // Bases against which a relative address is parsed.
  "e",
  "localhost",
  // expo-asset uses this only inside Expo Go.
  "classic-assets.eascdn.net",
  // NetInfo's default, which test/device/conditions.test.ts shows to be unused.
  "clients3.google.com",
];

// Minifying would take Metro as long again, and on two cores it would use one.
const FLAGS = `--no-bytecode --no-minify --max-workers ${availableParallelism()} --source-maps --dump-assetmap`;

before(() =>
  expo(["export", "-p", "ios", "-p", "android", ...FLAGS.split(" "), "--output-dir", OUTPUT], ADDRESSES),
);

test("the only fonts are the two weights of the typeface and one icon font", () => {
  const fonts = Object.values(JSON.parse(read("assetmap.json"))).filter(({ type }) => /^[ot]tf$/.test(type));
  assert.deepEqual(fonts.map(({ name }) => name).sort(), [
    "AtkinsonHyperlegible_400Regular",
    "AtkinsonHyperlegible_700Bold",
    "Ionicons",
  ]);
});

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} bundle`, () => {
    const bundle = () => JSON.parse(read("metadata.json")).fileMetadata[platform].bundle;

    test("holds the real adapters, and nothing from dev, test, server or scripts", () => {
      const { sources } = JSON.parse(read(`${bundle()}.map`));
      assert.ok(sources.includes("/device/phone.ts"));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|server|scripts)\//.test(source)),
        [],
      );
    });

    test("has the relay's address, and no other to call", () => {
      const { code } = transformSync(read(bundle()), { minify: true, legalComments: "none" });
      const hosts = [...code.matchAll(/\b(?:https?|wss?):\/\/([\w-]+(?:\.[\w-]+)*)/g)].map(
        ([, host]) => host,
      );
      assert.deepEqual(
        [...new Set(hosts)].filter((host) => !ONLY_NAMED.includes(host)),
        ["relay.test"],
      );
    });
  });
}
