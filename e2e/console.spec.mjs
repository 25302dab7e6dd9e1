import { randomUUID } from "node:crypto";

import { expect, SEED_PASSWORD, test } from "./fixtures.mjs";

test.beforeEach(async ({ page }) => {
  await page.request.post("/console/sign-in", {
    form: { email: "manager@example.com", password: SEED_PASSWORD }
  });
});

/** Opens a conversation, and returns a function that adds an internal note to it. */
async function openThread(page, agentApi) {
  const { items } = await (await agentApi.get("/conversations")).json();
  await page.goto(`/console/conversations/${items[0].id}`);
  return body =>
    agentApi.post(`/conversations/${items[0].id}/messages`, {
      data: { id: randomUUID(), body, is_note: true }
    });
}

test("adds a message without replacing the elements of the thread", async ({
  page,
  agentApi
}) => {
  const addNote = await openThread(page, agentApi);
  const thread = page.getByRole("log");
  const paragraph = await thread.getByRole("paragraph").last().elementHandle();

  await addNote("Cliente pediu desconto");

  await expect(thread.getByRole("listitem").last()).toContainText(
    "Cliente pediu desconto"
  );
  expect(await paragraph.evaluate(element => element.isConnected)).toBe(true);
});

test("catches up after a lost connection", async ({
  context,
  page,
  agentApi
}) => {
  const addNote = await openThread(page, agentApi);
  await context.setOffline(true);
  await expect(page.getByText("Sem conexão")).toBeVisible();
  await addNote("Ligar amanhã cedo");

  await context.setOffline(false);

  await expect(page.getByRole("log")).toContainText("Ligar amanhã cedo");
  await expect(page.getByText("Sem conexão")).toBeHidden();
});

test("leaves a live page when the session ends", async ({ context, page }) => {
  await page.goto("/console/conversations");

  await context.clearCookies();

  await expect(page.getByRole("heading")).toHaveText("Entre na sua conta");
});

test("navigates through the menu on a phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto("/console");

  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("link", { name: "Equipe", exact: true }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Equipe");
});

test("inserts a variable into a quick reply", async ({ page }) => {
  await page.goto("/console/quick-replies/new");
  await page.getByLabel("Mensagem").fill("Oi, ");

  await page.getByRole("button", { name: "Primeiro nome do cliente" }).click();

  await expect(page.getByLabel("Mensagem")).toHaveValue(
    "Oi, {contact.first_name}"
  );
});

test("keeps a quick reply when its deletion is not confirmed", async ({
  page
}) => {
  await page.goto("/console/quick-replies");
  await page.getByRole("link", { name: "Boas-vindas" }).click();
  page.once("dialog", dialog => dialog.dismiss());

  await page.getByRole("button", { name: "Excluir" }).click();

  await page.goto("/console/quick-replies");
  await expect(page.getByRole("link", { name: "Boas-vindas" })).toBeVisible();
});

test("asks before leaving a form with typed text", async ({ page }) => {
  await page.goto("/console/quick-replies/new");
  await page.getByLabel("Título").fill("Chave Pix");
  page.once("dialog", dialog => dialog.dismiss());

  await page.getByRole("link", { name: "Cancelar" }).click();

  await expect(page.getByLabel("Título")).toHaveValue("Chave Pix");
});

test("copies the webhook URL", async ({ baseURL, context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/console/channels");
  await page.getByRole("link", { name: "WhatsApp da loja" }).click();

  await page.getByRole("button", { name: "Copiar: URL de callback" }).click();

  await expect
    .poll(() => page.evaluate("navigator.clipboard.readText()"))
    .toBe(`${baseURL}/webhooks/meta`);
});
