import type { Records } from "@trato/shared/api";
import { createSearchMatcher } from "@trato/shared/search";
import { buildEmptyConversation } from "../../../src/features/contacts/buildEmptyConversation";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";
import { ORG_ID } from "./accounts";

function buildBaseFields(): Pick<
  Records["note"],
  "id" | "org_id" | "created_at" | "version"
> {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    created_at: new Date().toISOString(),
    version: 1
  };
}

export function buildContact(
  fields: Partial<Records["contact"]> = {}
): Records["contact"] {
  return {
    ...buildBaseFields(),
    name: "Ana Souza",
    phone: "+5511987654321",
    email: null,
    company_id: null,
    tags: [],
    ...fields
  };
}

export function buildCompany(
  fields: Partial<Records["company"]> = {}
): Records["company"] {
  return {
    ...buildBaseFields(),
    name: "Padaria Estrela",
    tax_id: null,
    phone: null,
    email: null,
    tags: [],
    ...fields
  };
}

export function buildLead(
  fields: Partial<Records["lead"]> = {}
): Records["lead"] {
  return {
    ...buildBaseFields(),
    name: "Reforma da loja",
    contact_id: null,
    company_id: null,
    tags: [],
    source_conversation_id: null,
    ...fields
  };
}

export function buildNote(
  fields: Pick<Records["note"], "subject_id" | "author_id"> &
    Partial<Records["note"]>
): Records["note"] {
  const baseFields = buildBaseFields();
  return {
    ...baseFields,
    subject_type: "lead",
    body: "Prefere contato pela manhã",
    updated_at: baseFields.created_at,
    ...fields
  };
}

/** Returns a page of the `items` whose fields equal the filters of the same name in `query`. */
function buildFilteredPage<Item extends Record<string, unknown>>(
  items: Item[],
  query: { cursor?: string | null; limit?: number }
): ReturnType<typeof buildPage<Item>> {
  const matches = items.filter(item =>
    Object.entries(query).every(
      ([name, value]) => !(name in item) || item[name] === value
    )
  );
  return buildPage(matches, query);
}

function incrementVersion<Body extends { version: number }>(body: Body): Body {
  return { ...body, version: body.version + 1 };
}

export function addRecordRoutes({ http, records, userId }: FakeServer): void {
  http.setRoute("get", "/contacts", ({ query }) =>
    buildFilteredPage(records.listRecords("contact"), query)
  );
  http.setRoute("post", "/contacts", ({ body }) =>
    records.saveRecord("contact", buildContact(body))
  );
  http.setRoute("get", "/contacts/{contact_id}", ({ path }) =>
    records.getRecord("contact", path.contact_id)
  );
  http.setRoute("patch", "/contacts/{contact_id}", ({ path, body }) =>
    records.updateRecord("contact", path.contact_id, incrementVersion(body))
  );
  http.setRoute("get", "/contacts/{contact_id}/conversations", ({ path }) =>
    buildPage(
      records
        .listRecords("conversation")
        .filter(conversation => conversation.contact_id === path.contact_id)
    )
  );

  http.setRoute(
    "post",
    "/contacts/{contact_id}/conversations",
    ({ path, body }) =>
      records.saveRecord(
        "conversation",
        buildEmptyConversation({
          ...body,
          contact: records.getRecord("contact", path.contact_id),
          assignee_id: userId,
          last_message_at: new Date().toISOString()
        })
      )
  );

  http.setRoute("get", "/companies", ({ query }) =>
    buildPage(records.listRecords("company"), query)
  );
  http.setRoute("post", "/companies", ({ body }) =>
    records.saveRecord("company", buildCompany(body))
  );
  http.setRoute("get", "/companies/{company_id}", ({ path }) =>
    records.getRecord("company", path.company_id)
  );
  http.setRoute("patch", "/companies/{company_id}", ({ path, body }) =>
    records.updateRecord("company", path.company_id, incrementVersion(body))
  );

  http.setRoute("get", "/leads", ({ query }) =>
    buildFilteredPage(records.listRecords("lead"), query)
  );
  http.setRoute("get", "/leads/{lead_id}", ({ path }) =>
    records.getRecord("lead", path.lead_id)
  );
  http.setRoute("patch", "/leads/{lead_id}", ({ path, body }) =>
    records.updateRecord("lead", path.lead_id, incrementVersion(body))
  );

  http.setRoute("get", "/subjects", ({ query: { ids } }) => {
    const leads = records
      .listRecords("lead")
      .filter(({ id }) => ids.includes(id));
    const allIds = [
      ...ids,
      ...leads.flatMap(lead => [lead.contact_id, lead.company_id])
    ];
    const isRequested = ({ id }: { id: string }): boolean =>
      allIds.includes(id);
    return {
      leads,
      companies: records.listRecords("company").filter(isRequested),
      contacts: records.listRecords("contact").filter(isRequested)
    };
  });

  http.setRoute("get", "/notes", ({ query }) =>
    buildFilteredPage(records.listRecords("note").reverse(), query)
  );
  http.setRoute("post", "/notes", ({ body }) =>
    records.saveRecord("note", buildNote({ ...body, author_id: userId }))
  );
  http.setRoute("patch", "/notes/{note_id}", ({ path, body }) =>
    records.updateRecord("note", path.note_id, incrementVersion(body))
  );
  http.setRoute("delete", "/notes/{note_id}", ({ path }) =>
    records.deleteRecord("note", path.note_id)
  );

  http.setRoute("get", "/activities", ({ query }) =>
    buildFilteredPage(records.listRecords("activity").reverse(), query)
  );

  http.setRoute("get", "/search", ({ query }) => {
    const isMatch = createSearchMatcher(query.q);
    return {
      leads: records.listRecords("lead").filter(({ name }) => isMatch([name])),
      companies: records
        .listRecords("company")
        .filter(({ name }) => isMatch([name])),
      contacts: records
        .listRecords("contact")
        .filter(({ name, phone }) => isMatch([name, phone])),
      messages: records
        .listRecords("message")
        .filter(({ body }) => isMatch([body]))
        .map(message => {
          const { channel_type, contact } = records.getRecord(
            "conversation",
            message.conversation_id
          );
          return {
            ...message,
            channel_type,
            contact_id: contact.id,
            contact_name: contact.name
          };
        })
    };
  });
}
