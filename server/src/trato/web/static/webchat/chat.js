// Runs in the widget's iframe. loader.js, in the parent page, supplies the visitor's token.
import { createThreadConnection, postJson } from "./api.js";
import { createOutbox } from "./outbox.js";
import { loadState, saveState } from "./storage.js";
import { createThreadRenderer } from "./thread.js";

const RECEIPT_RETRY_DELAY_MS = 10_000;

const bodyInput = document.getElementById("body");
const nameInput = document.getElementById("name");
const notice = document.getElementById("notice");
const renderThread = createThreadRenderer(document.getElementById("messages"), {
  onEdit: editRejectedMessage
});

let token = null;
let outbox = null;
// Null until the server has answered.
let storedMessages = null;
let isOpen = false;
let isConnected = true;
let receiptTimer;

// frame-ancestors limits the parent to the channel's allowed origins.
function postToParent(message) {
  window.parent.postMessage(message, "*");
}

function listUnreadReplies() {
  return (storedMessages ?? []).filter(
    item => !item.is_from_visitor && item.status !== "read"
  );
}

function getNoticeText() {
  const outcomes = outbox.listEntries().map(entry => entry.outcome);
  if (outcomes.includes("rate_limited"))
    return "Muitas mensagens seguidas. Aguarde o envio.";
  if (outcomes.includes("unavailable") || !isConnected)
    return "Sem conexão. Tentando de novo…";
  return "";
}

function renderChat() {
  const outboxMessages = outbox
    .listEntries()
    .map(({ draft, createdAt, outcome }) => ({
      ...draft,
      is_from_visitor: true,
      created_at: createdAt,
      status: { accepted: "sent", rejected: "failed" }[outcome] ?? "queued"
    }));
  const messages = [...(storedMessages ?? []), ...outboxMessages];
  renderThread(messages);
  document.getElementById("name-field").hidden =
    storedMessages === null || messages.length > 0;
  const noticeText = getNoticeText();
  if (notice.textContent !== noticeText) notice.textContent = noticeText;
  postToParent({ type: "unread", count: listUnreadReplies().length });
}

async function reportReceipts() {
  clearTimeout(receiptTimer);
  const status = isOpen && !document.hidden ? "read" : "delivered";
  const unreportedReplies = listUnreadReplies().filter(
    reply => reply.status !== status
  );
  if (unreportedReplies.length === 0) return;
  const receipt = {
    message_ids: unreportedReplies.map(reply => reply.id),
    status
  };
  if ((await postJson(token, "receipts", receipt)) !== "accepted") {
    receiptTimer = setTimeout(reportReceipts, RECEIPT_RETRY_DELAY_MS);
  }
}

function startSession() {
  const connection = createThreadConnection(token, {
    onMessages(messages) {
      storedMessages = messages;
      outbox.removeEntries(messages.map(message => message.id));
      void reportReceipts();
    },
    onConnectivityChange(value) {
      isConnected = value;
      renderChat();
    }
  });
  outbox = createOutbox(token, {
    onChange: renderChat,
    onAccepted: connection.ensureConnected
  });

  function resumeSession() {
    connection.ensureConnected();
    void outbox.sendPending();
  }

  window.addEventListener("online", resumeSession);
  resumeSession();
  renderChat();
}

function setDraft(text) {
  bodyInput.value = text;
  saveState("draft", text);
}

function submitDraft(event) {
  event.preventDefault();
  bodyInput.focus();
  const body = bodyInput.value.trim();
  if (!body || !outbox) return;
  outbox.enqueueMessage(body, nameInput.value);
  setDraft("");
  document.getElementById("scroller").scrollTop = 0;
}

function editRejectedMessage({ id, body }) {
  setDraft(`${body}\n${bodyInput.value}`.trim());
  outbox.removeEntries([id]);
  bodyInput.focus();
}

window.addEventListener("message", ({ source, data }) => {
  if (source !== window.parent || data?.type !== "state") return;
  isOpen = data.isOpen;
  if (data.token && !token) {
    token = data.token;
    startSession();
  }
  // On a touch screen, the keyboard would cover the thread.
  if (isOpen && !matchMedia("(pointer: coarse)").matches) bodyInput.focus();
  void reportReceipts();
});
document.addEventListener("visibilitychange", reportReceipts);
document.addEventListener("keydown", ({ key }) => {
  if (key === "Escape") postToParent({ type: "close" });
});
document
  .getElementById("close")
  .addEventListener("click", () => postToParent({ type: "close" }));
document.getElementById("composer").addEventListener("submit", submitDraft);
bodyInput.addEventListener("input", () => saveState("draft", bodyInput.value));
bodyInput.addEventListener("keydown", event => {
  if (event.key === "Enter" && !event.shiftKey && !event.isComposing)
    submitDraft(event);
});

bodyInput.value = loadState("draft") ?? "";
postToParent({ type: "ready" });
