import { act } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { FakeServer } from "../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../dev/fakeServer/routes/conversations";
import { renderSignedInApp } from "./fakeServerDevice";
import { openConversation } from "./interactions";

export const THREAD_PATH = "/conversations/{conversation_id}/messages";

export function formatHoursAgo(hours) {
  return subHours(new Date(), hours).toISOString();
}

/** A fake server with one WhatsApp conversation, whose contact is Ana Souza. */
export class ConversationScenario {
  server = new FakeServer();
  conversation = this.server.records.saveRecord(
    "conversation",
    buildConversation()
  );

  updateConversation(fields) {
    this.conversation = this.server.records.updateRecord(
      "conversation",
      this.conversation.id,
      fields
    );
  }

  updateChannel(type, limits) {
    const channel = this.server.records.getRecord(
      "channel",
      this.conversation.channel_id
    );
    this.server.records.updateRecord("channel", channel.id, {
      type,
      limits: { ...channel.limits, ...limits }
    });
    this.updateConversation({ channel_type: type });
  }

  addMessage(fields = {}) {
    return this.server.records.saveRecord(
      "message",
      buildMessage({
        conversation_id: this.conversation.id,
        sequence: this.server.records.listRecords("message").length + 1,
        ...fields
      })
    );
  }

  /** Delivers a customer's message through the socket. */
  async receiveMessage(body) {
    const message = this.addMessage({ body });
    this.updateConversation({
      snippet: body,
      last_message_at: message.created_at,
      last_inbound_at: message.created_at
    });
    await act(async () =>
      this.server.publishEvents(
        { type: "message.created", record_type: "message", data: message },
        {
          type: "conversation.updated",
          record_type: "conversation",
          data: this.conversation
        }
      )
    );
  }

  async openThread() {
    const device = await renderSignedInApp(this.server);
    await openConversation("Ana Souza");
    return device;
  }

  listSendRequests() {
    return this.server.http
      .listRequests("post", THREAD_PATH)
      .map(request => request.body);
  }
}
