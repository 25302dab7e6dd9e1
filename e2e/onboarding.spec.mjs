import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { expect, test as baseTest } from "@playwright/test";

import { startDeployment } from "./deployment.mjs";
import { AUTHORIZATION_PATH, exchangeCode } from "./fixtures.mjs";

const DEPLOYMENT_TIMEOUT_MS = 180_000;
const PASSWORD = "uma senha longa";
const AGENT_EMAIL = "vendedor@example.com";
const QUESTION = "Vocês fazem lentes multifocais";
const ANSWER = "Fazemos, e ficam prontas em três dias";

const test = baseTest.extend({
  deployment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const deployment = await startDeployment();
      await provide(deployment);
      await deployment.stop();
    },
    { timeout: DEPLOYMENT_TIMEOUT_MS }
  ],

  baseURL: ({ deployment }, provide) => provide(deployment.url),

  /** The business's own site, which serves `body`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  site: async ({}, provide) => {
    const site = { body: "" };
    const server = createServer((_request, response) => {
      response.setHeader("Content-Type", "text/html; charset=utf-8");
      response.end(`<!doctype html><body>${site.body}</body>`);
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    site.url = `http://localhost:${server.address().port}`;
    await provide(site);
    server.close();
  }
});

function extractLink(text) {
  return text.match(/http\S+/)[0];
}

async function acceptInvitation(page, link, name) {
  await page.goto(link);
  await page.getByLabel("Seu nome").fill(name);
  await page.getByLabel("Nova senha").fill(PASSWORD);
  await page.getByRole("button", { name: "Criar conta" }).click();
}

test("takes an empty server to an answered customer", async ({
  browser,
  deployment,
  page,
  request,
  site
}) => {
  const agentPage = await browser.newPage();
  const visitorPage = await browser.newPage();
  const widget = visitorPage.frameLocator("iframe");

  await test.step("the operator creates the organization", async () => {
    const output = await deployment.runCli(
      "create-organization",
      "Ótica Visão",
      "--manager-email=dona@example.com"
    );
    await acceptInvitation(page, extractLink(output), "Olga Melo");
  });

  await test.step("the manager invites an agent by e-mail", async () => {
    await page.getByRole("link", { name: "Convide a equipe" }).click();
    await page.getByLabel("E-mail").fill(AGENT_EMAIL);
    await page.getByRole("button", { name: "Convidar" }).click();
    const email = await deployment.receiveEmail();
    await acceptInvitation(agentPage, extractLink(email.body), "Davi Costa");
    await expect(agentPage.getByRole("heading")).toHaveText("Conta criada");
  });

  await test.step("the manager connects web chat", async () => {
    await page.getByRole("link", { name: "Canais" }).click();
    await page.getByRole("link", { name: "Chat do site" }).click();
    await page.getByLabel("Sites em que o chat aparece").fill(site.url);
    await page.getByRole("button", { name: "Criar chat" }).click();
    site.body = await page.getByRole("code").textContent();
    await page.getByRole("link", { name: "Conversas" }).click();
  });

  await test.step("a visitor's message appears in the open console", async () => {
    await visitorPage.goto(site.url);
    await visitorPage.getByRole("button", { name: "Abrir conversa" }).click();
    await widget.getByLabel("Seu nome").fill("Ana Souza");
    await widget.getByRole("textbox", { name: "Mensagem" }).fill(QUESTION);
    await widget.getByRole("button", { name: "Enviar", exact: true }).click();
    await page.getByRole("link", { name: "Ana Souza" }).click();
    await expect(page.getByRole("log")).toContainText(QUESTION);
  });

  await test.step("the agent answers through the API", async () => {
    const redirectResponse = await request.post(AUTHORIZATION_PATH, {
      form: { email: AGENT_EMAIL, password: PASSWORD },
      maxRedirects: 0
    });
    const headers = await exchangeCode(request, redirectResponse);
    const inbox = await (
      await request.get("/conversations", { headers })
    ).json();
    await request.post(`/conversations/${inbox.items[0].id}/messages`, {
      headers,
      data: { id: randomUUID(), body: ANSWER },
      failOnStatusCode: true
    });
  });

  await expect(widget.getByRole("log")).toContainText(ANSWER);
  await expect(page.getByRole("log")).toContainText(ANSWER);
  expect(deployment.getLog()).not.toMatch(
    new RegExp(`token=|${QUESTION}|${ANSWER}`)
  );
  await Promise.all([agentPage.close(), visitorPage.close()]);
});
