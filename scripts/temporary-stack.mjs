import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../server", import.meta.url));

/**
 * Starts the API, the worker and the fakes on a temporary database and free ports.
 * The stack stops when its stdin closes, so it never outlives this process.
 *
 * @param {{ seed?: boolean, env?: Record<string, string> }} [options]
 * @returns {Promise<{ apiUrl: string, fakesUrl: string, stop: () => Promise<void> }>}
 */
export async function startTemporaryStack({ seed = false, env = {} } = {}) {
  const stack = spawn(
    "poetry",
    [
      "run",
      "python",
      "-m",
      "dev",
      "serve-temporary",
      ...(seed ? ["--seed"] : [])
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: ["pipe", "pipe", "inherit"]
    }
  );
  const exited = once(stack, "exit");
  const [firstLine] = await Promise.race([
    once(createInterface({ input: stack.stdout }), "line"),
    exited.then(([exitCode]) => {
      throw new Error(
        `serve-temporary exited with code ${exitCode} before it printed its URLs`
      );
    })
  ]);
  const { apiUrl, fakesUrl } = JSON.parse(firstLine);

  async function stop() {
    stack.stdin.end();
    await exited;
  }

  return { apiUrl, fakesUrl, stop };
}
