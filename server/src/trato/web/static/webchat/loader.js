// Runs on the business's site. It adds the launcher and the iframe that holds the conversation.
(() => {
  const script = document.currentScript;
  const serverOrigin = new URL(script.src).origin;
  const widgetKey = script.dataset.key;
  const storageKey = `trato-visitor:${widgetKey}`;

  const host = document.createElement("trato-chat");
  const root = host.attachShadow({ mode: "open" });
  root.innerHTML = `
    <link rel="stylesheet" href="${serverOrigin}/static/webchat/loader.css">
    <button type="button" lang="pt-BR" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path class="open-icon" d="M7 4h10a4 4 0 0 1 4 4v5a4 4 0 0 1-4 4h-5l-5 4v-4a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4Z"/>
        <path class="close-icon" d="m6 10 6 6 6-6"/>
      </svg>
      <span aria-hidden="true"></span>
    </button>
    <iframe title="Conversa com o atendimento" lang="pt-BR" hidden></iframe>`;
  const launcher = root.querySelector("button");
  const badge = root.querySelector("span");
  const frame = root.querySelector("iframe");

  let token = loadToken();
  let isOpen = false;
  let isStyled = false;
  // Stays false on a site outside the allowed origins, where the browser blocks the iframe.
  let isFrameReady = false;
  let unreadCount = 0;

  function loadToken() {
    try {
      return localStorage.getItem(storageKey);
    } catch {
      return null;
    }
  }

  function createToken() {
    const bytes = crypto.getRandomValues(new Uint8Array(32));
    const newToken = Array.from(bytes, byte =>
      byte.toString(16).padStart(2, "0")
    ).join("");
    try {
      localStorage.setItem(storageKey, newToken);
    } catch {
      // Storage is blocked, so the conversation lasts until the page closes.
    }
    return newToken;
  }

  function renderWidget() {
    const unreadLabel =
      unreadCount === 1 ? "1 mensagem nova" : `${unreadCount} mensagens novas`;
    const openLabel =
      unreadCount > 0 ? `Abrir conversa, ${unreadLabel}` : "Abrir conversa";
    launcher.hidden = !(isStyled && isFrameReady);
    launcher.setAttribute("aria-expanded", isOpen);
    launcher.setAttribute(
      "aria-label",
      isOpen ? "Minimizar conversa" : openLabel
    );
    badge.hidden = isOpen || unreadCount === 0;
    badge.textContent = unreadCount;
    frame.hidden = !isOpen;
  }

  function postState() {
    frame.contentWindow.postMessage(
      { type: "state", token, isOpen },
      serverOrigin
    );
  }

  function setOpen(value) {
    isOpen = value;
    // Nothing is stored for a visitor who never opens the chat.
    token ??= loadToken() ?? createToken();
    renderWidget();
    (isOpen ? frame : launcher).focus();
    postState();
  }

  window.addEventListener("message", ({ source, origin, data }) => {
    if (source !== frame.contentWindow || origin !== serverOrigin) return;
    if (data.type === "ready") {
      isFrameReady = true;
      postState();
    } else if (data.type === "unread") {
      unreadCount = data.count;
    } else if (data.type === "close") {
      setOpen(false);
    }
    renderWidget();
  });
  root.querySelector("link").addEventListener("load", () => {
    isStyled = true;
    renderWidget();
  });
  launcher.addEventListener("click", () => setOpen(!isOpen));
  frame.src = `${serverOrigin}/webchat/${widgetKey}`;

  if (document.body) {
    document.body.append(host);
  } else {
    document.addEventListener("DOMContentLoaded", () =>
      document.body.append(host)
    );
  }
})();
