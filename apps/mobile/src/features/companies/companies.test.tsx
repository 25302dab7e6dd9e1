import { act, screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildCompany,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  fillField,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";
import { openRecord, openSearch } from "../../../test/recordInteractions";

let server;

beforeEach(() => {
  server = new FakeServer();
});

describe("creating a company", () => {
  async function openForm() {
    const device = await renderSignedInApp(server);
    await openSearch();
    await pressText("Nova empresa");
    await fillField("Nome", " Mercado Sol ");
    return device;
  }

  it("normalizes the fields as people type them", async () => {
    await openForm();
    await fillField("CNPJ", "12.abc.345/01de-35");
    await fillField("Telefone", "(11) 3333-4444");
    await fillField("E-mail", " Compras@Sol.example ");
    await fillField("Etiquetas", "VIP, atacado; vip,");

    await pressText("Salvar");

    expect(server.records.listRecords("company")).toMatchObject([
      {
        name: "Mercado Sol",
        tax_id: "12ABC34501DE35",
        phone: "+551133334444",
        email: "compras@sol.example",
        tags: ["VIP", "atacado"]
      }
    ]);
  });

  it("accepts a CNPJ that is pasted with its label", async () => {
    await openForm();
    await fillField("CNPJ", "CNPJ: 11.222.333/0001-81");

    await pressText("Salvar");

    expect(server.records.listRecords("company")).toMatchObject([
      { tax_id: "11222333000181" }
    ]);
  });

  it.each([
    ["CNPJ", "12.ABC.345/01DE-36", /^CNPJ inválido/],
    ["Telefone", "3333-4444", /^Telefone inválido/],
    ["E-mail", "compras@sol", /^E-mail inválido/],
    ["Etiquetas", "x".repeat(41), /^Use até 20 etiquetas/],
    ["Nome", "x".repeat(121), /^Use no máximo 120/]
  ])(
    "explains an invalid %s and keeps its text",
    async (label, text, expectedMessage) => {
      await openForm();
      await fillField(label, text);

      await pressText("Salvar");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    }
  );

  it.each([
    ["Contatos", /^Nenhum contato ainda/],
    ["Notas", /^Nenhuma nota/],
    ["Follow-ups", /^Nenhum follow-up. Agende/],
    ["Histórico", /aparecem aqui/]
  ])("shows an empty %s tab while it is unsent", async (tab, expectedText) => {
    const device = await openForm();
    await device.setNetworkMode("airplane");
    await pressText("Salvar");

    await pressText(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("editing a company", () => {
  let company;

  beforeEach(async () => {
    company = server.records.saveRecord("company", buildCompany());
    await renderSignedInApp(server);
    await openRecord("Padaria Estrela");
    await pressLabel("Editar empresa");
    await fillField("Nome", "Padaria Lua");
  });

  it("keeps a field that a colleague changed while the form was open", async () => {
    await act(async () =>
      server.publishEvents({
        type: "company.updated",
        record_type: "company",
        data: { ...company, tags: ["vip"], version: 2 }
      })
    );

    await pressText("Salvar");

    expect(server.records.getRecord("company", company.id)).toMatchObject({
      name: "Padaria Lua",
      tags: ["vip"],
      version: 3
    });
  });

  it("restores the typed text after a version conflict, and saves it again", async () => {
    server.http.injectFaults("patch", "/companies/{company_id}", [
      {
        status: 409,
        code: "version_conflict",
        current: { ...company, version: 2 }
      }
    ]);
    await pressText("Salvar");

    await pressText(/Toque para rever/);
    await pressText("Salvar");

    expect(server.records.getRecord("company", company.id)).toMatchObject({
      name: "Padaria Lua",
      version: 3
    });
    expect(screen.queryByText(/Toque para rever/)).toBeNull();
  });
});

describe("the company field", () => {
  async function openPicker(leadFields = {}) {
    server.records.saveRecord("lead", buildLead(leadFields));
    await renderSignedInApp(server);
    await openRecord("Reforma da loja");
    await pressLabel("Editar lead");
    await pressLabel("Empresa");
  }

  function getLeadCompanyId() {
    return server.records.listRecords("lead")[0].company_id;
  }

  it("picks a company by search", async () => {
    const company = server.records.saveRecord("company", buildCompany());
    await openPicker();

    await fillField("Buscar empresa", "estrela");
    await pressText("Padaria Estrela");
    await pressText("Salvar");

    expect(getLeadCompanyId()).toBe(company.id);
  });

  it("clears the company", async () => {
    await openPicker({
      company_id: server.records.saveRecord("company", buildCompany()).id
    });

    await pressText("Sem empresa");
    await pressText("Salvar");

    expect(getLeadCompanyId()).toBeNull();
  });

  it("creates a company with the searched name", async () => {
    await openPicker();

    await fillField("Buscar empresa", "Mercado Sol");
    await pressText("Nova empresa");
    await screen.findByLabelText("CNPJ");
    const [saveLeadButton, saveCompanyButton] = screen.getAllByText("Salvar");
    await pressElement(saveCompanyButton);
    await pressElement(saveLeadButton);

    expect(server.records.getRecord("company", getLeadCompanyId()).name).toBe(
      "Mercado Sol"
    );
  });
});
