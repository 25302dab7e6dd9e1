import { buildRequest } from "../../src/services/api/requests";

const LIST_URLS = {
  conversation: "/conversations",
  contact: "/contacts",
  lead: "/leads",
  card: "/cards",
  follow_up: "/follow-ups"
};

/** Returns the records of `client` by type: those in its cache, and those that the server shows. */
export async function loadView(client) {
  const server = { message: [], note: [] };
  for (const [recordType, url] of Object.entries(LIST_URLS))
    server[recordType] = await client.fetchAllItems(url);
  for (const { id } of server.conversation) {
    const url = `/conversations/${id}/messages`;
    server.message.push(...(await client.fetchAllItems(url)));
  }
  for (const { id } of server.lead) {
    const query = { subject_id: id };
    server.note.push(...(await client.fetchAllItems("/notes", query)));
  }
  const cache = Object.fromEntries(
    Object.keys(server).map(type => [type, client.listCachedRecords(type)])
  );
  const onDemandIds = await findOnDemandMessageIds(client, server.message);
  return { clientName: client.name, server, cache, onDemandIds };
}

/**
 * Returns the ids of the messages from before the user last gained access to their conversation.
 * No event carries them to the phone: the app fetches them when the thread opens.
 */
async function findOnDemandMessageIds(client, messages) {
  const userId = client.workspace.getUser().id;
  const hiddenConversationIds = new Set();
  const accessSequences = new Map();
  const creationSequences = new Map();
  for (const { type, data, sequence } of await fetchAllEvents(client)) {
    if (type === "message.created") creationSequences.set(data.id, sequence);
    if (type === "record.removed") hiddenConversationIds.add(data.id);
    const isVisible =
      type === "conversation.updated" &&
      [null, userId].includes(data.assignee_id);
    if (isVisible && hiddenConversationIds.delete(data.id))
      accessSequences.set(data.id, sequence);
  }
  const onDemandMessages = messages.filter(
    ({ id, conversation_id }) =>
      creationSequences.get(id) < (accessSequences.get(conversation_id) ?? 0)
  );
  return new Set(onDemandMessages.map(({ id }) => id));
}

async function fetchAllEvents({ workspace }) {
  const events = [];
  let page = { last_sequence: 0, has_more: true };
  while (page.has_more) {
    const query = { after_sequence: page.last_sequence };
    const request = buildRequest("get", "/events", { query });
    page = (await workspace.api.sendRequest(request)).data;
    events.push(...page.items);
  }
  return events;
}
