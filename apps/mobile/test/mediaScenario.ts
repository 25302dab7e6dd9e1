import { FakeServer } from "../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../dev/fakeServer/routes/conversations";
import { buildMediaFields } from "../dev/fakeServer/routes/media";
import { getMessageMedia } from "../src/services/media/mediaReference";

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A fake server with one conversation, which receives media. It needs Jest's fake timers. */
export class MediaScenario {
  server = new FakeServer();
  conversation = this.server.records.saveRecord(
    "conversation",
    buildConversation()
  );

  async publishEvent(event) {
    this.server.publishEvents(event);
    await flushPromises();
  }

  async receiveMedia(fields) {
    const message = buildMessage({
      conversation_id: this.conversation.id,
      ...buildMediaFields(fields)
    });
    await this.publishEvent({
      type: "message.created",
      record_type: "message",
      data: message
    });
    return getMessageMedia(message);
  }
}
