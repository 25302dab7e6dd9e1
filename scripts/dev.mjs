// Starts the server, Metro for phones and the browser preview. Ctrl-C stops all of them.
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import concurrently from "concurrently";

const PORTS = {
  API_PORT: process.env.API_PORT ?? 8000,
  FAKES_PORT: process.env.FAKES_PORT ?? 8001,
  RCT_METRO_PORT: process.env.RCT_METRO_PORT ?? 8081,
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? 8082
};

function runPython(commandArguments, stdio) {
  return spawnSync(
    "poetry",
    ["-C", "server", "run", "python", ...commandArguments],
    { stdio }
  );
}

function exitWithError(message) {
  console.error(`Error: ${message}`);
  process.exit(1);
}

async function requireFreePort(variableName, port) {
  try {
    const server = createServer().listen(Number(port), "127.0.0.1");
    await once(server, "listening");
    await once(server.close(), "close");
  } catch (error) {
    exitWithError(
      `port ${port} is unavailable (${error.code}): free it or set ${variableName}`
    );
  }
}

for (const [variableName, port] of Object.entries(PORTS))
  await requireFreePort(variableName, port);

const importCheck = runPython(["-c", "import trato"], "ignore");
if (importCheck.error)
  exitWithError("Poetry is required, and `poetry` is not on PATH");
if (importCheck.status !== 0)
  exitWithError(
    "the server's packages are required: run `poetry -C server install`"
  );
if (runPython(["-m", "dev", "prepare"], "inherit").status !== 0)
  process.exit(1);

const { result } = concurrently(
  [
    {
      name: "server",
      cwd: "server",
      command: "poetry run python -m dev serve"
    },
    {
      name: "metro",
      cwd: "apps/mobile",
      command: "react-native start --no-interactive"
    },
    {
      name: "preview",
      cwd: "apps/mobile",
      command: `metro serve --config dev/preview/metro.config.js --port ${PORTS.PREVIEW_PORT}`
    }
  ],
  {
    killOthersOn: ["failure", "success"],
    prefixColors: "auto",
    padPrefix: true
  }
);
await result.catch(() => process.exit(1));
