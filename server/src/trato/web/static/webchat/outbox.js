import { getRetryDelayMs, postJson } from "./api.js";
import { loadState, saveState } from "./storage.js";

// crypto.randomUUID is undefined when the embedding site uses plain HTTP.
function createUuid() {
  const createDigit = () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createDigit);
}

/**
 * Sends the visitor's messages in order, and retries each with the same id.
 * An entry's `outcome` is null until `postJson` first resolves for it.
 */
export function createOutbox(token, { onChange, onAccepted }) {
  let entries = loadState("outbox") ?? [];
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  function commitEntries() {
    const unacceptedEntries = entries.filter(
      entry => entry.outcome !== "accepted"
    );
    saveState("outbox", unacceptedEntries);
    onChange();
  }

  const isPending = entry =>
    entry.outcome !== "accepted" && entry.outcome !== "rejected";

  async function sendPending() {
    const entry = entries.find(isPending);
    if (isSending || !entry) return;
    clearTimeout(retryTimer);
    isSending = true;
    entry.outcome = await postJson(token, "messages", entry.draft);
    isSending = false;
    commitEntries();
    if (entry.outcome === "accepted") onAccepted();
    failureCount = isPending(entry) ? failureCount + 1 : 0;
    retryTimer = setTimeout(
      sendPending,
      failureCount > 0 ? getRetryDelayMs(failureCount) : 0
    );
  }

  return {
    sendPending,
    listEntries: () => entries,
    enqueueMessage(body, name) {
      const draft = { id: createUuid(), body, name };
      entries.push({
        draft,
        createdAt: new Date().toISOString(),
        outcome: null
      });
      commitEntries();
      void sendPending();
    },
    removeEntries(ids) {
      entries = entries.filter(entry => !ids.includes(entry.draft.id));
      commitEntries();
    }
  };
}
