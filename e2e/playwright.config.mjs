import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map(directory => path.join(directory, "chromium"))
      .find(candidate => existsSync(candidate));
  if (!executablePath)
    throw new Error("chromium must be on PATH, or CHROMIUM_PATH must name it");
  return executablePath;
}

export default defineConfig({
  outputDir: "../test-results",
  // Each worker starts its own server stack.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    locale: "pt-BR",
    timezoneId: "America/Sao_Paulo",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync"
      ]
    }
  }
});
