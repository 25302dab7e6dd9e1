// Runs the steps of a native build that need no SDK: autolinking and codegen.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

const APP_DIRECTORY = path.join(import.meta.dirname, "../apps/mobile");
const PACKAGE_JSON_PATH = path.join(APP_DIRECTORY, "package.json");
const IOS_ONLY_PACKAGES = ["@react-native-community/push-notification-ios"];
const CODEGEN_DIRECTORIES = {
  android: "android/app/build/generated/source/codegen/jni",
  ios: "build/generated/ios/ReactCodegen"
};

function runReactNative(commandArguments) {
  return execFileSync("npx", ["react-native", ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: "utf8"
  });
}

function hasPodspec(packageName) {
  const packageDirectory = createRequire(PACKAGE_JSON_PATH)
    .resolve.paths(packageName)
    .map(directory => path.join(directory, packageName))
    .find(directory => existsSync(directory));
  return readdirSync(packageDirectory).some(name => name.endsWith(".podspec"));
}

function listNativePackages(platform) {
  const { dependencies } = JSON.parse(readFileSync(PACKAGE_JSON_PATH, "utf8"));
  return Object.keys(dependencies)
    .filter(name => name !== "react-native" && hasPodspec(name))
    .filter(name => platform === "ios" || !IOS_ONLY_PACKAGES.includes(name));
}

function checkAutolinking(config, platform) {
  assert.ok(config.project[platform], `no ${platform} project was found`);
  const packageNames = listNativePackages(platform);
  for (const name of packageNames)
    assert.ok(
      config.dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`
    );
  console.log(`${platform}: ${packageNames.length} packages are autolinked`);
}

function checkCodegen(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "trato-codegen-"));
  try {
    runReactNative([
      "codegen",
      "--platform",
      platform,
      "--outputPath",
      outputDirectory
    ]);
    assert.ok(
      existsSync(path.join(outputDirectory, CODEGEN_DIRECTORIES[platform])),
      `codegen did not create ${CODEGEN_DIRECTORIES[platform]}`
    );
    console.log(`${platform}: codegen succeeded`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const config = JSON.parse(runReactNative(["config"]));
for (const platform of ["android", "ios"]) {
  checkAutolinking(config, platform);
  checkCodegen(platform);
}
