import {
  assignConversation,
  markConversationRead
} from "../../src/features/conversation/conversationMutations";
import { sendMessage } from "../../src/features/conversation/messageMutations";
import { fakes } from "../acceptance/support/realServer";
import { Random } from "./random";

const CUSTOMERS_PER_CHANNEL = 20;

/** What customers and the team do in conversations. Every message has a unique text. */
export class MessagingWorkload {
  random = new Random("messaging");
  inboundTexts = [];
  outboundCount = 0;

  constructor(tenant) {
    const { manager, agent, second_agent } = tenant;
    this.assigneeIds = [null, manager.id, agent.id, second_agent.id];
    this.customers = [
      ["whatsapp", tenant.phone_number_id],
      ["messenger", tenant.messenger_page_id],
      ["instagram", tenant.instagram_account_id]
    ].flatMap(([channel, accountId], channelIndex) =>
      Array.from({ length: CUSTOMERS_PER_CHANNEL }, (_, index) => ({
        channel,
        account_id: accountId,
        customer_id: String(5511987650000 + 1000 * channelIndex + index),
        name: `Cliente ${channel} ${index}`
      }))
    );
  }

  async receiveMessage() {
    const text = `inbound ${this.inboundTexts.length}`;
    this.inboundTexts.push(text);
    const customer = this.random.pickItem(this.customers);
    await fakes.post("/customer/messages", { ...customer, text });
  }

  sendReply(client) {
    sendMessage(client.workspace, this.pickConversation(client), {
      body: `outbound ${this.outboundCount++}`
    });
  }

  changeAssignee(client) {
    const conversation = this.pickConversation(client);
    const assigneeId = this.random.pickItem(
      this.assigneeIds.filter(id => id !== conversation.assignee_id)
    );
    assignConversation(client.workspace, conversation, assigneeId);
  }

  readConversation(client) {
    const conversation = this.pickConversation(client);
    const sequences = client
      .listCachedRecords(
        "message",
        `payload ->> 'conversation_id' = '${conversation.id}'`
      )
      .map(message => message.sequence);
    const lastSequence = Math.max(0, ...sequences);
    markConversationRead(client.workspace, conversation, lastSequence);
  }

  pickConversation(client) {
    return this.random.pickItem(client.listCachedRecords("conversation"));
  }

  /** Returns the texts that the provider accepted, in order for each channel. */
  async fetchProviderTexts() {
    const texts = [];
    for (const id of new Set(this.customers.map(item => item.account_id))) {
      const params = { account_id: id };
      const { data } = await fakes.get("/customer/received", { params });
      texts.push(...data.map(item => item.text?.body ?? item.message.text));
    }
    return texts;
  }
}
