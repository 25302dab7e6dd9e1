// Enhancements of the console's forms: every form also works without them.

const COPY_FEEDBACK_MS = 2000;
const RESUBMISSION_DELAY_MS = 5000;

let hasUnsavedInput = false;

document.addEventListener("input", event => {
  hasUnsavedInput ||= event.target.form?.method === "post";
});

window.addEventListener("beforeunload", event => {
  if (hasUnsavedInput) event.preventDefault();
});

document.addEventListener("submit", event => {
  const form = event.target;
  const question = form.dataset.confirm;
  if (form.ariaBusy || (question && !window.confirm(question))) {
    event.preventDefault();
    return;
  }
  hasUnsavedInput = false;
  form.ariaBusy = "true";
  // The page stays open when the response is a download or the navigation is cancelled.
  setTimeout(() => (form.ariaBusy = null), RESUBMISSION_DELAY_MS);
});

for (const button of document.querySelectorAll("[data-copy]")) {
  // The Clipboard API exists only in a secure context.
  button.hidden = !navigator.clipboard;
  button.addEventListener("click", async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = "Copiado";
    setTimeout(() => (button.textContent = "Copiar"), COPY_FEEDBACK_MS);
  });
}

for (const button of document.querySelectorAll("[data-insert]")) {
  const field = document.getElementById(button.getAttribute("aria-controls"));
  button.addEventListener("click", () => {
    field.setRangeText(
      button.dataset.insert,
      field.selectionStart,
      field.selectionEnd,
      "end"
    );
    field.focus();
  });
}

for (const input of document.querySelectorAll("[data-max-size]")) {
  input.addEventListener("change", () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxSize);
    input.setCustomValidity(
      isTooLarge ? "O arquivo passa do limite de tamanho." : ""
    );
    input.reportValidity();
  });
}
