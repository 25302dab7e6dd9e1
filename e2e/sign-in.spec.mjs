import {
  AUTHORIZATION_PATH,
  exchangeCode,
  expect,
  SEED_PASSWORD,
  test
} from "./fixtures.mjs";

async function submitCredentials(page, password) {
  await page.goto(AUTHORIZATION_PATH);
  await page.getByLabel("E-mail").fill("agent@example.com");
  await page.getByLabel("Senha", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Entrar" }).click();
}

test("gives the app a code for the user who signed in", async ({
  page,
  request
}) => {
  const redirect = page.waitForResponse(
    response => "location" in response.headers()
  );

  await submitCredentials(page, SEED_PASSWORD);

  const headers = await exchangeCode(request, await redirect);
  const profile = await (await request.get("/me", { headers })).json();
  expect(profile.user.email).toBe("agent@example.com");
});

test("explains a wrong password and keeps the e-mail address", async ({
  page
}) => {
  await submitCredentials(page, "wrong-password");

  await expect(page.getByRole("alert")).toContainText(
    "E-mail ou senha incorretos"
  );
  await expect(page.getByLabel("E-mail")).toHaveValue("agent@example.com");
});
