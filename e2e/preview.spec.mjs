import { test as baseTest } from "@playwright/test";

import { startTemporaryStack } from "../scripts/temporary-stack.mjs";
import { expect, SEED_PASSWORD } from "./fixtures.mjs";
import { findFreePort, startPreview } from "./preview.mjs";

// With a cold cache, Metro transforms every module.
const STARTUP_TIMEOUT_MS = 900_000;

const test = baseTest.extend({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const port = await findFreePort();
      const stack = await startTemporaryStack({
        seed: true,
        env: { PREVIEW_PORT: String(port) }
      });
      const preview = await startPreview(port, stack.apiUrl);
      await provide({ url: preview.url, fakesUrl: stack.fakesUrl });
      await preview.stop();
      await stack.stop();
    },
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS }
  ],

  /** Is signed in as the seeded agent, and fails the test on a page error, console error or warning. */
  page: async ({ page, preview }, provide) => {
    const errors = [];
    page.on("pageerror", error => errors.push(error.stack));
    page.on("console", message => {
      if (["error", "warning"].includes(message.type()))
        errors.push(message.text());
    });
    await page.goto(preview.url);
    await signIn(page);
    await provide(page);
    expect(errors).toEqual([]);
  }
});

test.use({ viewport: { width: 390, height: 844 } });
test.describe.configure({ timeout: 120_000 });

async function signIn(page) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("button", { name: "Entrar" }).click()
  ]);
  await popup.getByLabel("E-mail").fill("agent@example.com");
  await popup.getByLabel("Senha", { exact: true }).fill(SEED_PASSWORD);
  // The app closes the popup, possibly before its navigation ends.
  await popup
    .getByRole("button", { name: "Entrar" })
    .click({ noWaitAfter: true });
}

function openTab(page, name) {
  return page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
}

test("opens each tab", async ({ page }) => {
  for (const name of ["Conversas", "Funil", "Busca", "Assistente", "Meu dia"]) {
    await openTab(page, name);

    await expect(
      page.getByRole("heading", { name, exact: true })
    ).toBeVisible();
  }
});

test("scrolls the board to the stage whose chip is clicked", async ({
  page
}) => {
  await openTab(page, "Funil");

  await page.getByText(/^Proposta ·/).click();

  await expect(
    page.getByLabel("Etapas do funil").getByText("Proposta", { exact: true })
  ).toBeInViewport();
});

test("scrolls the selected inbox filter into view", async ({ page }) => {
  await openTab(page, "Conversas");
  const chip = page.getByRole("button", { name: "Sem resposta", exact: true });

  // Unlike click(), this does not scroll.
  await chip.dispatchEvent("click");

  await expect(chip).toBeInViewport({ ratio: 1 });
});

test("sends a reply", async ({ page }) => {
  await openTab(page, "Conversas");
  await page.getByRole("button", { name: /^WhatsApp Ana Souza/ }).click();
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith("/messages") &&
      candidate.request().method() === "POST"
  );

  await page.getByLabel("Mensagem", { exact: true }).fill("Entregamos sexta");
  await page.getByRole("button", { name: "Enviar", exact: true }).click();

  expect(await (await response).json()).toMatchObject({
    body: "Entregamos sexta"
  });
  await expect(page.getByText("Entregamos sexta").last()).toBeInViewport();
});

test("keeps a sheet's title in view when its field takes the focus", async ({
  page
}) => {
  await openTab(page, "Conversas");

  await page.getByRole("button", { name: "Nova conversa" }).click();

  await expect(page.locator("input:focus")).toBeInViewport();
  await expect(
    page.getByRole("heading", { name: "Nova conversa" })
  ).toBeInViewport({ ratio: 1 });
});

test("asks before a sheet discards what was typed", async ({ page }) => {
  await page.getByRole("button", { name: "Ajustes" }).click();
  await page.getByRole("button", { name: "Editar nome" }).click();
  await page.getByLabel("Seu nome").fill("Bruno");

  await page.getByRole("button", { name: "Fechar" }).click();

  await expect(
    page.getByRole("alertdialog", { name: "Sair sem salvar?" })
  ).toBeInViewport({ ratio: 1 });
});

test("focuses the first invalid field of a sheet's form", async ({ page }) => {
  await openTab(page, "Funil");
  await page.getByLabel("Adicionar ao funil").click();
  await page.getByText("Nova empresa").click();
  await page.getByLabel("CNPJ").fill("123");

  await page.getByRole("button", { name: "Salvar" }).click();

  await expect(page.getByLabel("Nome", { exact: true })).toBeFocused();
});
