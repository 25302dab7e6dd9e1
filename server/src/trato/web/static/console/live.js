// Keeps #live-content current: polls the organization's event sequence, and fetches the page
// again when it changes.

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 15_000;
const SEQUENCE_HEADER = "X-Event-Sequence";

const offlineNotice = document.getElementById("offline-notice");
let renderedSequence = null;

async function fetchResponse(url) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  });
  if (response.redirected || [403, 404].includes(response.status)) {
    // The session ended or the record is gone; the server's page explains which.
    location.reload();
  }
  if (!response.ok || response.redirected) {
    throw new Error(`${url} answered with status ${response.status}`);
  }
  return response;
}

async function refreshContent() {
  const poll = await fetchResponse("/console/event-sequence");
  if (poll.headers.get(SEQUENCE_HEADER) === renderedSequence) {
    return;
  }
  const response = await fetchResponse(location.href);
  const page = new DOMParser().parseFromString(
    await response.text(),
    "text/html"
  );
  patchChildren(
    document.getElementById("live-content"),
    page.getElementById("live-content")
  );
  renderedSequence = response.headers.get(SEQUENCE_HEADER);
}

/** Leaves unchanged elements in place, which preserves scrolling, focus and playback. */
function patchChildren(target, source) {
  const obsoleteChildren = new Set(target.children);
  const children = [...source.children].map(sourceChild => {
    const match = [...obsoleteChildren].find(child =>
      sourceChild.id
        ? child.id === sourceChild.id
        : child.isEqualNode(sourceChild)
    );
    obsoleteChildren.delete(match);
    if (match?.id) {
      patchChildren(match, sourceChild);
    }
    return match ?? document.importNode(sourceChild, true);
  });
  obsoleteChildren.forEach(child => child.remove());
  children.forEach((child, index) => {
    if (target.children[index] !== child) {
      target.insertBefore(child, target.children[index] ?? null);
    }
  });
}

async function pollForever() {
  if (!document.hidden) {
    try {
      await refreshContent();
      offlineNotice.hidden = true;
    } catch {
      offlineNotice.hidden = false;
    }
  }
  setTimeout(pollForever, POLL_INTERVAL_MS);
}

setTimeout(pollForever, POLL_INTERVAL_MS);
