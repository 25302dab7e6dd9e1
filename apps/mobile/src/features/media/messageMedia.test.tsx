import { act, fireEvent, screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import { buildMediaFields } from "../../../dev/fakeServer/routes/media";
import { renderSignedInApp } from "../../../test/fakeServerDevice";
import {
  openConversation,
  pressElement,
  pressLabel,
  pressText
} from "../../../test/interactions";

const PHOTO = {
  kind: "image",
  media_mime: "image/jpeg",
  media_file_name: "foto.jpg",
  media_width: 800,
  media_height: 600
};
const VOICE_NOTE = {
  kind: "audio",
  media_mime: "audio/mp4",
  media_file_name: "audio.m4a",
  duration_s: 65
};
const VIDEO = {
  kind: "video",
  media_mime: "video/mp4",
  media_file_name: "video.mp4",
  duration_s: 12
};

let server, device, conversation;

beforeEach(() => {
  server = new FakeServer();
  conversation = server.records.saveRecord("conversation", buildConversation());
});

const getPlayerProps = () => screen.getByTestId("audio-player").props;

function addMediaMessage(fields) {
  return server.records.saveRecord(
    "message",
    buildMessage({
      conversation_id: conversation.id,
      ...buildMediaFields(fields)
    })
  );
}

async function openThread() {
  device = await renderSignedInApp(server);
  await openConversation("Ana Souza");
}

describe("images", () => {
  it("downloads only the thumbnail for a bubble", async () => {
    addMediaMessage(PHOTO);

    await openThread();

    expect(
      (await screen.findByTestId("message-image")).props.source.uri
    ).toContain("/thumbnail/");
    expect(server.http.listRequests("get", "/media/{media_id}")).toEqual([]);
  });

  it("opens the original in the viewer", async () => {
    addMediaMessage(PHOTO);
    await openThread();

    await pressLabel("Abrir foto");

    expect(screen.getByLabelText("foto.jpg").props.source.uri).toContain(
      "/original/"
    );
  });

  it("shows the thumbnail in the viewer while offline", async () => {
    addMediaMessage(PHOTO);
    await openThread();
    await screen.findByTestId("message-image");
    await device.setNetworkMode("airplane");

    await pressLabel("Abrir foto");

    expect(screen.getByLabelText("foto.jpg").props.source.uri).toContain(
      "/thumbnail/"
    );
  });

  it("downloads a failed thumbnail after reconnecting", async () => {
    addMediaMessage(PHOTO);
    server.http.injectFaults("get", "/media/{media_id}/thumbnail", [
      "lostResponse"
    ]);
    await openThread();
    await screen.findByText(/^Não baixou/);

    await device.setNetworkMode("airplane");
    await device.setNetworkMode("online");

    expect(await screen.findByTestId("message-image")).toBeOnTheScreen();
  });
});

describe("audio", () => {
  it("plays one clip at a time", async () => {
    addMediaMessage(VOICE_NOTE);
    addMediaMessage(VOICE_NOTE);
    await openThread();
    await pressElement((await screen.findAllByLabelText("Ouvir áudio"))[0]);
    const firstUri = getPlayerProps().uri;

    await pressLabel("Ouvir áudio");

    expect(getPlayerProps().uri).not.toBe(firstUri);
    expect(screen.getAllByLabelText("Pausar áudio")).toHaveLength(1);
  });

  describe("while a clip plays", () => {
    beforeEach(async () => {
      addMediaMessage(VOICE_NOTE);
      await openThread();
      await pressLabel("Ouvir áudio");
    });

    it("cycles through the playback rates", async () => {
      const rates = [];

      for (const label of ["1×", "1,5×", "2×"]) {
        await pressLabel(`Velocidade: ${label}`);
        rates.push(getPlayerProps().rate);
      }

      expect(rates).toEqual([1.5, 2, 1]);
    });

    it("seeks from the current position", () => {
      act(() => getPlayerProps().onProgress(10));

      fireEvent(
        screen.getByLabelText("Posição do áudio"),
        "accessibilityAction",
        { nativeEvent: { actionName: "increment" } }
      );

      expect(getPlayerProps().seekRequest).toEqual({ positionSeconds: 15 });
      expect(screen.getByText("0:15")).toBeOnTheScreen();
    });

    it("shows the duration again when the clip ends", () => {
      act(getPlayerProps().onEnd);

      expect(screen.getByText("1:05")).toBeOnTheScreen();
    });

    it("stops the clip when the user leaves the conversation", async () => {
      await pressLabel("Voltar");
      await pressText("Ana Souza");

      expect(await screen.findByLabelText("Ouvir áudio")).toBeOnTheScreen();
      expect(screen.queryByTestId("audio-player")).toBeNull();
    });
  });
});

it("opens a video only after a complete download", async () => {
  const { media_size: size } = addMediaMessage(VIDEO);
  const serveFile = jest
    .fn()
    .mockReturnValueOnce("x".repeat(size / 2))
    .mockReturnValue("x".repeat(size - '""'.length));
  server.http.setRoute("get", "/media/{media_id}", serveFile);
  await openThread();
  const { openFile } = device.platform.media.exporter;

  await pressText("Vídeo (0:12)");
  expect(openFile).not.toHaveBeenCalled();
  await pressText(/^Não baixou/);

  expect(openFile.mock.calls).toMatchObject([[{ mime: "video/mp4" }]]);
});

it.each([
  ["pending", /^Recebendo arquivo/],
  ["failed", /^Este arquivo não chegou/],
  ["too_large", /^Este arquivo é grande demais/]
])("explains the media status %s", async (status, expectedText) => {
  addMediaMessage({ media_status: status, media_id: null, media_url: null });

  await openThread();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
