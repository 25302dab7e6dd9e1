// Renders the thread. Message text is only ever inserted as text nodes.

const TIME_FORMAT = new Intl.DateTimeFormat("pt-BR", { timeStyle: "short" });
const DAY_FORMAT = new Intl.DateTimeFormat("pt-BR", { dateStyle: "long" });
const SIZE_FORMAT = new Intl.NumberFormat("pt-BR", {
  maximumFractionDigits: 1
});
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)"'*])/;
// WhatsApp's *bold* and _italic_, which agents and quick replies use on every channel.
const EMPHASIS_PATTERN =
  /(\B\*[^\s*](?:[^*\n]*[^\s*])?\*\B|\b_[^\s_](?:[^_\n]*[^\s_])?_\b)/;
const NEW_TAB = { target: "_blank", rel: "noopener noreferrer" };

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

// `split` returns the text that its pattern captures at the odd indexes.
function formatText(text) {
  return text
    .split(URL_PATTERN)
    .flatMap((part, index) =>
      index % 2
        ? createElement("a", { href: part, ...NEW_TAB }, part)
        : formatEmphasis(part)
    );
}

function formatEmphasis(text) {
  return text.split(EMPHASIS_PATTERN).map((part, index) => {
    const tagName = part.startsWith("*") ? "strong" : "em";
    return index % 2 ? createElement(tagName, {}, part.slice(1, -1)) : part;
  });
}

function formatSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024
    ? `${kilobytes} KB`
    : `${SIZE_FORMAT.format(kilobytes / 1024)} MB`;
}

function createAttachment(
  kind,
  { url, file_name: fileName, size, width, height }
) {
  if (kind === "image" && width) {
    const image = createElement("img", {
      loading: "lazy",
      src: url,
      alt: fileName,
      width,
      height
    });
    return createElement("a", { href: url, ...NEW_TAB }, image);
  }
  if (kind === "audio" || kind === "video") {
    return createElement(kind, {
      preload: "none",
      src: url,
      controls: true,
      ariaLabel: fileName
    });
  }
  const details = createElement("small", {}, `Baixar · ${formatSize(size)}`);
  return createElement(
    "a",
    { href: url, className: "file", ...NEW_TAB },
    fileName,
    details
  );
}

/** Replaces expiring URLs, except where that would interrupt playback or repeat a download. */
function refreshAttachment(bubble, url) {
  for (const element of bubble.querySelectorAll(
    ".attachment :is(a, img, audio, video)"
  )) {
    if (element.href) element.href = url;
    else if (!element.naturalWidth && !element.currentTime) element.src = url;
  }
}

function createBubble(message, onEdit) {
  const { kind, body, attachment, is_from_visitor: isOwn, status } = message;
  const isFailed = status === "failed";
  return createElement(
    "div",
    {
      className: ["bubble", isOwn && "own", isFailed && "failed"]
        .filter(Boolean)
        .join(" ")
    },
    createElement(
      "span",
      { className: "visually-hidden" },
      isOwn ? "Você:" : "Atendimento:"
    ),
    attachment &&
      createElement(
        "div",
        { className: "attachment" },
        createAttachment(kind, attachment)
      ),
    body && createElement("p", {}, ...formatText(body)),
    createElement("small", { className: "status" }),
    isFailed &&
      createElement(
        "button",
        { className: "outline", onclick: () => onEdit(message) },
        "Editar e reenviar"
      )
  );
}

function updateBubble(bubble, { status, created_at: createdAt, attachment }) {
  const statusText =
    { queued: "Enviando…", failed: "Não enviada" }[status] ??
    TIME_FORMAT.format(new Date(createdAt));
  const statusElement = bubble.querySelector(".status");
  // Screen readers announce every assignment in a live region.
  if (statusElement.textContent !== statusText)
    statusElement.textContent = statusText;
  if (attachment) refreshAttachment(bubble, attachment.url);
}

/** Returns a function that updates `container` in place, which preserves playback and focus. */
export function createThreadRenderer(container, { onEdit }) {
  let rowsByKey = new Map();

  return function renderThread(messages) {
    const previousRowsByKey = rowsByKey;
    rowsByKey = new Map();
    for (const message of messages) {
      const day = DAY_FORMAT.format(new Date(message.created_at));
      const dayLabel = day === DAY_FORMAT.format(new Date()) ? "Hoje" : day;
      const dayRow = previousRowsByKey.get(dayLabel);
      rowsByKey.set(
        dayLabel,
        dayRow ?? createElement("p", { className: "day" }, dayLabel)
      );
      const key = `${message.id}:${message.status === "failed"}`;
      rowsByKey.set(
        key,
        previousRowsByKey.get(key) ?? createBubble(message, onEdit)
      );
      updateBubble(rowsByKey.get(key), message);
    }
    for (const [key, row] of previousRowsByKey) {
      if (!rowsByKey.has(key)) row.remove();
    }
    [...rowsByKey.values()].forEach((row, index) => {
      const currentRow = container.children.item(index);
      if (currentRow !== row) container.insertBefore(row, currentRow);
    });
  };
}
