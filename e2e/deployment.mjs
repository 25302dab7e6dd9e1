import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

const SERVER_DIRECTORY = new URL("../server", import.meta.url);

/** Starts the production entry points and an SMTP server, on a database with no organization. */
export async function startDeployment() {
  const stack = spawn(
    "poetry",
    ["run", "python", "-m", "dev.production_stack", "serve"],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ["pipe", "pipe", "pipe"]
    }
  );
  const logChunks = [];
  stack.stderr.on("data", chunk => logChunks.push(chunk));
  const exited = once(stack, "exit");
  const lines = createInterface({ input: stack.stdout })[
    Symbol.asyncIterator
  ]();

  function getLog() {
    return Buffer.concat(logChunks).toString();
  }

  async function readJsonLine() {
    const { done, value } = await lines.next();
    if (done) throw new Error(`the production stack exited:\n${getLog()}`);
    return JSON.parse(value);
  }

  const variables = await readJsonLine();

  async function runCli(...cliArguments) {
    const { stdout } = await promisify(execFile)(
      "poetry",
      ["run", "trato", ...cliArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...variables }
      }
    );
    return stdout;
  }

  async function stop() {
    stack.stdin.end();
    await exited;
  }

  return {
    url: variables.PUBLIC_URL,
    runCli,
    receiveEmail: readJsonLine,
    getLog,
    stop
  };
}
