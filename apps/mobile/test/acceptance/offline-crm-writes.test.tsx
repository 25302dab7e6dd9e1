import { waitFor } from "@testing-library/react-native";
import { getColumn, moveCardTo, openBoard } from "../board";
import { fillField, pressLabel, pressText } from "../interactions";
import { createCrmTenant } from "./support/crm";
import { launchApp } from "./support/realServer";

it("sends an offline lead, note, follow-up and two moves exactly once after a restart", async () => {
  const crm = await createCrmTenant();
  const device = await launchApp(crm.tenant, crm.tenant.agent);
  await openBoard();
  await device.setNetworkMode("airplane");

  await pressLabel("Adicionar ao funil");
  await pressText("Novo lead");
  await fillField("Nome", "Cozinha planejada");
  await pressText("Criar lead");
  await pressText("Abrir");
  await pressText("Notas");
  await pressText("Adicionar nota");
  await fillField("Nota", "Prefere madeira clara");
  await pressText("Salvar");
  await pressText("Follow-ups");
  await pressText("Adicionar follow-up");
  await fillField("O que fazer", "Enviar projeto");
  await pressText("Salvar");
  await pressLabel("Voltar");
  await moveCardTo("Cozinha planejada", "Proposta");
  await moveCardTo("Cozinha planejada", "Negociação");
  device.stopApp();
  await device.renderApp();
  await openBoard();
  expect(
    getColumn("Negociação").getByText("Cozinha planejada")
  ).toBeOnTheScreen();

  await device.setNetworkMode("online");
  await waitFor(() =>
    expect(device.workspace.outbox.entries.getState()).toEqual([])
  );
  device.stopApp();

  const leads = await crm.listRecords("/leads");
  expect(leads).toMatchObject([{ name: "Cozinha planejada" }]);
  const subject = { subject_type: "lead", subject_id: leads[0].id };
  expect(await crm.listRecords("/notes", subject)).toMatchObject([
    { body: "Prefere madeira clara" }
  ]);
  expect(await crm.listRecords("/follow-ups")).toMatchObject([
    { ...subject, title: "Enviar projeto" }
  ]);
  expect(await crm.listRecords("/cards")).toMatchObject([
    { ...subject, stage_id: crm.getStageId("Negociação"), version: 3 }
  ]);
});
