const PROGRESS_INTERVAL_MS = 10_000;

const counts = new Map();
let lastProgressTime = 0;

export function addCount(name, amount = 1) {
  counts.set(name, (counts.get(name) ?? 0) + amount);
}

/** Bypasses Jest's console, which adds a stack trace to each line. */
function printLine(text) {
  process.stdout.write(`${text}\n`);
}

/** Prints at most one line in each interval. */
export function printProgress(text) {
  if (Date.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = Date.now();
  printLine(text);
}

export function printCounts() {
  for (const name of [...counts.keys()].sort())
    printLine(`${String(counts.get(name)).padStart(7)}  ${name}`);
}
