import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import {
  buildCompany,
  buildContact,
  buildLead
} from "../../../dev/fakeServer/routes/records";
import { openBoard } from "../../../test/board";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { pressLabel, pressText } from "../../../test/interactions";

let server, pipeline, lead;

beforeEach(() => {
  server = new FakeServer();
  pipeline = server.records.saveRecord("pipeline", buildPipeline());
  const contact = server.records.saveRecord("contact", buildContact());
  lead = server.records.saveRecord(
    "lead",
    buildLead({ contact_id: contact.id })
  );
});

function addCard({ stages }, subject_type, { id, name }) {
  server.records.saveRecord(
    "card",
    buildCard(stages[0], { subject_type, subject_id: id, subject_name: name })
  );
}

it("has a company's phone number on a board that is first opened offline", async () => {
  const company = server.records.saveRecord(
    "company",
    buildCompany({ phone: "+551133334444" })
  );
  addCard(pipeline, "company", company);
  const device = await renderSignedInApp(server);
  await device.setNetworkMode("airplane");
  await openBoard();

  await pressText(company.name);

  expect(screen.getByText("(11) 3333-4444")).toBeOnTheScreen();
});

it("has a lead's phone number offline once the board has shown its card", async () => {
  const otherPipeline = server.records.saveRecord(
    "pipeline",
    buildPipeline({ name: "Pós-venda", created_at: "2100-01-01T00:00:00Z" })
  );
  addCard(otherPipeline, "lead", lead);
  const device = await renderSignedInApp(server);
  await openBoard();
  await pressLabel("Trocar de funil");
  await pressText("Pós-venda");
  await device.setNetworkMode("airplane");

  await pressText(lead.name);

  expect(screen.getByText("(11) 98765-4321")).toBeOnTheScreen();
});

it("requests a subject only once", async () => {
  addCard(pipeline, "lead", lead);
  await renderSignedInApp(server);

  await openBoard();

  expect(server.http.listRequests("get", "/subjects")).toHaveLength(1);
});
