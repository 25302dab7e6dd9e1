// Keeps #import-progress current, and reloads the page when the import is no longer running.

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 15_000;

const offlineNotice = document.getElementById("offline-notice");

/** Returns null when the page no longer shows progress. */
async function fetchProgressElement() {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, { signal });
  if (response.status >= 500) {
    throw new Error(`${location.href} answered with status ${response.status}`);
  }
  return new DOMParser()
    .parseFromString(await response.text(), "text/html")
    .getElementById("import-progress");
}

async function pollProgress() {
  try {
    const progressElement = await fetchProgressElement();
    if (!progressElement) {
      location.reload();
      return;
    }
    document.getElementById("import-progress").replaceWith(progressElement);
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS);
}

setTimeout(pollProgress, POLL_INTERVAL_MS);
