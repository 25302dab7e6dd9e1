// Prints the packages that add the most JavaScript to a bundle.
// Usage: node print-largest-packages.mjs <bundle path> <source map path>
import { readFileSync } from "node:fs";

const PACKAGE_COUNT = 10;
const PACKAGE_NAME = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;
const MODULE_START = /^(?=__d\()/m;

const [bundlePath, sourceMapPath] = process.argv.slice(2);
const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
const [, ...modules] = readFileSync(bundlePath, "utf8").split(MODULE_START);
// `sources` lists Metro's polyfills, and then the modules in the bundle's order.
const modulePaths = sources.slice(-modules.length);

const sizeByPackage = new Map();
modules.forEach((code, index) => {
  const name = PACKAGE_NAME.exec(modulePaths[index])?.[1] ?? "Trato";
  const size = code.replace(/^\s*(\/\/.*|\/?\*.*)?/gm, "").length;
  sizeByPackage.set(name, (sizeByPackage.get(name) ?? 0) + size);
});

const largestPackages = [...sizeByPackage]
  .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
  .slice(0, PACKAGE_COUNT);
console.log("  JavaScript without indentation and comment lines:");
for (const [name, size] of largestPackages)
  console.log(`${String(Math.round(size / 1000)).padStart(8)} kB  ${name}`);
