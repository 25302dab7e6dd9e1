import { act, screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildDocument } from "../../../dev/fakeServer/routes/media";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import { fillField, pressLabel, pressText } from "../../../test/interactions";
import {
  readStoredText,
  suspendNextTransfer
} from "../../../test/mediaAdapters";

const PDF_NAME = "Tabela de preços.pdf";
const SPREADSHEET = { name: "Estoque.xls", mime: "application/vnd.ms-excel" };

let server, device;

beforeEach(() => {
  server = new FakeServer();
});

const addDocument = fields =>
  server.records.saveRecord("document", buildDocument(fields));
const listDownloadRequests = () =>
  server.http.listRequests("get", "/media/{media_id}");

async function openDocuments() {
  device = await renderSignedInApp(server);
  await pressLabel("Documentos");
}

it("groups the documents by folder, ignoring accents in the order", async () => {
  addDocument({ folder: "Vendas", name: "b.pdf" });
  addDocument({ folder: "Área técnica", name: "c.pdf" });
  addDocument({ folder: "Vendas", name: "A.pdf" });

  await openDocuments();

  const rows = await screen.findAllByText(/^(Vendas|Área técnica|\w\.pdf)$/);
  expect(rows.map(row => row.props.children)).toEqual([
    "Área técnica",
    "c.pdf",
    "Vendas",
    "A.pdf",
    "b.pdf"
  ]);
});

it("shows a document's type and size", async () => {
  addDocument({ size: 1.5 * 1024 * 1024 });

  await openDocuments();

  expect(await screen.findByText("PDF · 1,5 MB")).toBeOnTheScreen();
});

it("searches every page of the library, ignoring case and accents", async () => {
  for (let index = 0; index < 200; index += 1)
    addDocument({ name: `Contrato ${index}.pdf` });
  addDocument();
  await openDocuments();

  await fillField("Buscar por nome ou pasta", "PRECOS tabela");

  expect(await screen.findByText(PDF_NAME)).toBeOnTheScreen();
  expect(screen.queryByText(/^Contrato/)).toBeNull();
});

it("opens a downloaded PDF after a restart with no connection", async () => {
  const document = addDocument();
  await openDocuments();
  await pressText(PDF_NAME);
  await screen.findByTestId("pdf-view");
  await device.setNetworkMode("airplane");

  device.stopApp();
  await device.renderApp();
  await pressLabel("Documentos");
  await pressText(PDF_NAME);

  const { uri } = screen.getByTestId("pdf-view").props;
  expect(await readStoredText(device, uri)).toContain(document.media_id);
});

it("marks a document as available offline once it is downloaded", async () => {
  addDocument();
  await openDocuments();
  await pressLabel(`Opções de ${PDF_NAME}`);
  expect(screen.queryByText("Disponível offline")).toBeNull();

  await pressText("Baixar para usar offline");

  expect(await screen.findByText("Disponível offline")).toBeOnTheScreen();
});

it("retries a failed PDF download from the viewer", async () => {
  addDocument();
  server.http.injectFaults("get", "/media/{media_id}", ["lostResponse"]);
  await openDocuments();
  await pressText(PDF_NAME);

  await pressText("Tentar de novo");

  expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
});

it("offers another app for a PDF that cannot be shown", async () => {
  addDocument();
  await openDocuments();
  await pressText(PDF_NAME);
  act((await screen.findByTestId("pdf-view")).props.onError);

  await pressText("Abrir em outro app");

  expect(device.platform.media.exporter.openFile).toHaveBeenCalledTimes(1);
});

it("shows a download's progress", async () => {
  const { size } = addDocument(SPREADSHEET);
  await openDocuments();
  const transfer = suspendNextTransfer(device, "downloadFile");
  await pressText(SPREADSHEET.name);

  act(() => transfer.reportProgress(size / 2));

  expect(screen.getByText("Baixando… 50%")).toBeOnTheScreen();
});

it("opens nothing when the download is cancelled", async () => {
  addDocument(SPREADSHEET);
  await openDocuments();
  suspendNextTransfer(device, "downloadFile");
  await pressText(SPREADSHEET.name);

  await pressLabel("Cancelar download");

  expect(screen.getByText("XLS · 2 KB")).toBeOnTheScreen();
  expect(device.platform.media.exporter.openFile).not.toHaveBeenCalled();
});

it("sends a type that has no viewer to the share sheet", async () => {
  addDocument(SPREADSHEET);
  await openDocuments();
  const { exporter } = device.platform.media;
  exporter.openFile.mockResolvedValue(false);

  await pressText(SPREADSHEET.name);

  expect(exporter.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: SPREADSHEET.name })
  );
});

it("saves a document through the system picker", async () => {
  addDocument();
  await openDocuments();

  await pressLabel(`Opções de ${PDF_NAME}`);
  await pressText("Salvar no aparelho");

  expect(await screen.findByText("Arquivo salvo.")).toBeOnTheScreen();
  expect(device.platform.media.exporter.saveFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: PDF_NAME })
  );
});

it("asks before it downloads a file over 100 MB", async () => {
  addDocument({ size: 120 * 1024 * 1024 });
  server.http.injectFaults("get", "/media/{media_id}", [{ status: 503 }]);
  await openDocuments();

  await pressText(PDF_NAME);

  expect(screen.getByText(/Este arquivo tem 120 MB/)).toBeOnTheScreen();
  expect(listDownloadRequests()).toEqual([]);
  await pressText("Baixar");
  expect(listDownloadRequests()).toHaveLength(1);
});

it("shows the upgrade notice and sends no request when the plan lacks documents", async () => {
  server.records.updateRecord("organization", server.orgId, {
    plan_features: []
  });

  await openDocuments();

  expect(await screen.findByText(/não faz parte do plano/)).toBeOnTheScreen();
  expect(server.http.listRequests("get", "/documents")).toEqual([]);
});
