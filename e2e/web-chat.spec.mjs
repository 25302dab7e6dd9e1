import { randomUUID } from "node:crypto";

import { expect, test as baseTest } from "./fixtures.mjs";

/** A visitor of the sample shop, and the agent's side of that visitor's conversation. */
class WebChatDriver {
  constructor(page, agentApi) {
    this.agentApi = agentApi;
    this.visitorName = `Ana ${randomUUID()}`;
    this.launcher = page.getByRole("button", { name: "Abrir conversa" });
    this.frame = page.frameLocator("iframe");
    this.thread = this.frame.getByRole("log");
    this.input = this.frame.getByRole("textbox", { name: "Mensagem" });
  }

  async sendAsVisitor(text) {
    await this.input.fill(text);
    await this.frame
      .getByRole("button", { name: "Enviar", exact: true })
      .click();
  }

  async startConversation(text = "Olá") {
    await this.launcher.click();
    await this.frame.getByLabel("Seu nome").fill(this.visitorName);
    await this.sendAsVisitor(text);
    await expect(async () => {
      const conversations = await this.listItems("/conversations");
      const { id } = conversations.find(
        ({ contact }) => contact.name === this.visitorName
      );
      this.messagesPath = `/conversations/${id}/messages`;
    }).toPass();
  }

  async sendAsAgent(fields) {
    await this.agentApi.post(this.messagesPath, {
      data: { id: randomUUID(), ...fields }
    });
  }

  async listItems(path) {
    return (await (await this.agentApi.get(path)).json()).items;
  }

  async getLastStatus() {
    return (await this.listItems(this.messagesPath))[0].status;
  }

  async listStoredBodies() {
    return (await this.listItems(this.messagesPath))
      .map(({ body }) => body)
      .reverse();
  }
}

const test = baseTest.extend({
  chat: async ({ page, agentApi, stack }, provide) => {
    await page.goto(`${stack.fakesUrl}/shop`);
    await provide(new WebChatDriver(page, agentApi));
  }
});

test("shows the agent's reply to the visitor's message", async ({ chat }) => {
  await chat.startConversation("Vocês entregam em Osasco?");

  await chat.sendAsAgent({ body: "Entregamos, sim!" });

  await expect(chat.thread).toContainText(
    /Vocês entregam em Osasco\?.*Entregamos, sim!/
  );
});

test("keeps the conversation and the draft across a reload", async ({
  page,
  chat
}) => {
  await chat.startConversation("Qual é o prazo?");
  await chat.input.fill("E o frete");

  await page.reload();
  await chat.launcher.click();

  await expect(chat.thread).toContainText("Qual é o prazo?");
  await expect(chat.input).toHaveValue("E o frete");
});

test("marks a reply delivered while the chat is closed, and read once open", async ({
  chat
}) => {
  await chat.startConversation();
  await chat.frame.getByRole("button", { name: "Fechar conversa" }).click();

  await chat.sendAsAgent({ body: "Bom dia!" });

  await expect(chat.launcher).toHaveAccessibleName(
    "Abrir conversa, 1 mensagem nova"
  );
  await expect.poll(() => chat.getLastStatus()).toBe("delivered");
  await chat.launcher.click();
  await expect.poll(() => chat.getLastStatus()).toBe("read");
});

test("sends what was written offline, in order", async ({ context, chat }) => {
  await chat.startConversation("um");
  await context.setOffline(true);
  await chat.sendAsVisitor("dois");
  await chat.sendAsVisitor("três");
  await expect(chat.frame.getByRole("status")).toContainText("Sem conexão");

  await context.setOffline(false);

  await expect
    .poll(() => chat.listStoredBodies())
    .toEqual(["um", "dois", "três"]);
});

test("sends an unsent message after a reload", async ({ page, chat }) => {
  await chat.startConversation("um");
  await page.route("**/messages", route => route.abort());
  await chat.sendAsVisitor("dois");

  await page.reload();
  await page.unrouteAll();

  await expect.poll(() => chat.listStoredBodies()).toEqual(["um", "dois"]);
});

test("returns a rejected message to the composer", async ({ page, chat }) => {
  await page.route("**/messages", route => route.fulfill({ status: 422 }));
  await chat.launcher.click();
  await chat.sendAsVisitor("Olá");

  await chat.frame.getByRole("button", { name: "Editar e reenviar" }).click();

  await expect(chat.input).toHaveValue("Olá");
});

test("downloads a file that the agent attached", async ({ page, chat }) => {
  await chat.startConversation();
  const documents = await chat.listItems("/documents");
  const warranty = documents.find(
    ({ name }) => name === "Termo de garantia.pdf"
  );
  await chat.sendAsAgent({ media_id: warranty.media_id });
  const download = page.waitForEvent("download");

  await chat.thread.getByRole("link", { name: warranty.name }).click();

  expect((await download).suggestedFilename()).toBe(warranty.name);
  expect(await (await download).failure()).toBeNull();
});

test("shows markup in a reply as text", async ({ chat }) => {
  await chat.startConversation();

  await chat.sendAsAgent({ body: "<img src=x onerror=alert(1)>" });

  await expect(chat.thread).toContainText("<img src=x onerror=alert(1)>");
});

test("formats links and bold text", async ({ chat }) => {
  await chat.startConversation();

  await chat.sendAsAgent({
    body: "Veja https://example.com/a_b_c. *8% no Pix*"
  });

  await expect(chat.thread.getByRole("link")).toHaveAttribute(
    "href",
    "https://example.com/a_b_c"
  );
  await expect(chat.thread.getByRole("strong")).toHaveText("8% no Pix");
});

test("returns focus to the launcher on Escape", async ({ page, chat }) => {
  await chat.launcher.press("Enter");
  await expect(chat.input).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(chat.launcher).toBeFocused();
});

test("stays hidden on a site outside the allowed origins", async ({
  page,
  stack,
  chat
}) => {
  const violation = page.waitForEvent("console", entry =>
    /frame-ancestors/.test(entry.text())
  );

  await page.goto(`${stack.fakesUrl.replace("localhost", "127.0.0.1")}/shop`);

  await violation;
  await expect(chat.launcher).toBeHidden();
});
