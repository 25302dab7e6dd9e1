import { randomUUID } from "node:crypto";

import { expect, SEED_PASSWORD, test } from "./fixtures.mjs";

test.beforeEach(async ({ page }) => {
  await page.request.post("/console/sign-in", {
    form: { email: "manager@example.com", password: SEED_PASSWORD }
  });
  await page.goto("/console/contacts");
});

test("imports a file with an edited mapping, and reports its rejected row", async ({
  page,
  agentApi
}) => {
  const text =
    "Nome;Telefone;Origem\r\nConceição;(21) 96543-2109;feira\r\nBia;5,51199E+12\r\n";
  await page.getByRole("link", { name: "Importar" }).click();
  await page.getByLabel("Planilha").setInputFiles({
    name: "clientes.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text, "latin1")
  });
  await page.getByRole("button", { name: "Continuar" }).click();
  await page.getByLabel("Origem").selectOption("Etiquetas");

  await page.getByRole("button", { name: "Importar 2 linhas" }).click();

  await expect(page.getByRole("listitem")).toHaveText(
    /Linha 3\s+O Excel cortou/
  );
  const response = await agentApi.get("/contacts?phone=21965432109");
  expect((await response.json()).items).toMatchObject([
    { name: "Conceição", tags: ["feira"] }
  ]);
});

test("downloads the cards", async ({ page }) => {
  await page.getByRole("link", { name: "Exportar" }).click();
  const download = page.waitForEvent("download");

  await page.getByRole("link", { name: "Baixar cartões" }).click();

  expect((await download).suggestedFilename()).toBe("cartoes.xlsx");
});

test("finds a person and erases their data", async ({ page, agentApi }) => {
  await agentApi.post("/contacts", {
    data: { id: randomUUID(), name: "Zuleide Quintanilha" }
  });
  await page.getByRole("searchbox").fill("zuleide");
  await page.getByRole("button", { name: "Buscar" }).click();
  await page.getByRole("link", { name: "Zuleide Quintanilha" }).click();
  await page.getByRole("link", { name: "Apagar dados" }).click();
  await page.getByLabel("Para confirmar").fill("APAGAR");

  await page.getByRole("button", { name: "Apagar para sempre" }).click();

  await expect(page.getByRole("status")).toContainText("foram apagados");
  await page.goto("/console/contacts?q=zuleide");
  await expect(page.getByText("Nenhum contato encontrado")).toBeVisible();
});
