// Enhancements of the console's forms: confirmation, one submission at a time, and copying.

const COPY_FEEDBACK_MS = 2000;
const RESUBMISSION_DELAY_MS = 5000;

document.addEventListener("submit", event => {
  const form = event.target;
  const question = form.dataset.confirm;
  if (form.ariaBusy || (question && !window.confirm(question))) {
    event.preventDefault();
    return;
  }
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
