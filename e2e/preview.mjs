import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { fileURLToPath } from "node:url";

import { expect, request } from "@playwright/test";

const APP_DIRECTORY = new URL("../apps/mobile", import.meta.url);
const METRO_PATH = fileURLToPath(
  new URL("../node_modules/.bin/metro", import.meta.url)
);
const BUNDLE_PATH =
  "/dev/preview/index.bundle?platform=web&dev=true&lazy=false";
const LISTEN_TIMEOUT_MS = 120_000;

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Serves the preview on `port` against the API at `apiUrl`, and builds its bundle. */
export async function startPreview(port, apiUrl) {
  const metro = spawn(
    METRO_PATH,
    ["serve", "--config", "dev/preview/metro.config.js", "--port", `${port}`],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, API_PORT: new URL(apiUrl).port },
      stdio: ["ignore", "ignore", "inherit"]
    }
  );
  const exited = once(metro, "exit");
  const url = `http://localhost:${port}`;

  async function stop() {
    metro.kill();
    await exited;
  }

  try {
    await buildBundle(url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}

async function buildBundle(baseURL) {
  const client = await request.newContext({ baseURL, failOnStatusCode: true });
  await expect(() => client.get("/")).toPass({ timeout: LISTEN_TIMEOUT_MS });
  await client.get(BUNDLE_PATH, { timeout: 0 });
  await client.dispose();
}
