// Starts the server, Metro for phones and the browser preview. Ctrl-C stops all of them.
import { spawnSync } from "node:child_process";
import concurrently from "concurrently";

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
      command: `metro serve --config dev/preview/metro.config.js --port ${process.env.PREVIEW_PORT ?? 8082}`
    }
  ],
  {
    killOthersOn: ["failure", "success"],
    prefixColors: "auto",
    padPrefix: true
  }
);
await result.catch(() => process.exit(1));
