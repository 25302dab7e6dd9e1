const REQUEST_TIMEOUT_MS = 15_000;
// The server sends a frame at least every 20 s.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const MAX_RETRY_DELAY_MS = 15_000;
const CLOSE_NO_CONVERSATION = 4404;

export function getRetryDelayMs(failureCount) {
  return (
    Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
    (0.5 + Math.random() / 2)
  );
}

/** Resolves to "accepted", "rate_limited", "unavailable" or "rejected". */
export async function postJson(token, resource, body) {
  try {
    const { ok, status } = await fetch(`${location.pathname}/${resource}`, {
      method: "POST",
      headers: { "Content-Type": "application/json", "X-Visitor-Token": token },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS)
    });
    if (ok) return "accepted";
    if (status === 429) return "rate_limited";
    return status >= 500 ? "unavailable" : "rejected";
  } catch {
    return "unavailable";
  }
}

/** Keeps a socket open, unless the server answers that the visitor has no conversation. */
export function createThreadConnection(
  token,
  { onMessages, onConnectivityChange }
) {
  const url = `${location.origin.replace("http", "ws")}${location.pathname}/socket`;
  let socket = null;
  let timer;
  let isStreaming = false;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(timer);
    isStreaming = false;
    if (!socket) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function restartHeartbeatTimeout() {
    clearTimeout(timer);
    timer = setTimeout(handleClose, HEARTBEAT_TIMEOUT_MS);
  }

  function handleFrame({ data }) {
    restartHeartbeatTimeout();
    isStreaming = true;
    failureCount = 0;
    onConnectivityChange(true);
    const { messages } = JSON.parse(data);
    if (messages) onMessages(messages);
  }

  function handleClose(event) {
    closeSocket();
    if (event?.code === CLOSE_NO_CONVERSATION) {
      onConnectivityChange(true);
      onMessages([]);
      return;
    }
    // One closure is routine: the server ends every socket after a while.
    onConnectivityChange(failureCount === 0);
    timer = setTimeout(ensureConnected, getRetryDelayMs(failureCount++));
  }

  function ensureConnected() {
    if (isStreaming) return;
    closeSocket();
    socket = new WebSocket(url, ["trato-visitor", token]);
    socket.onmessage = handleFrame;
    socket.onclose = handleClose;
    restartHeartbeatTimeout();
  }

  return { ensureConnected };
}
