import { getLinkAction } from "./linking";

const ID = "0b9c1c1e-5a53-4c0e-9d2b-6f1f6f0a7c11";

it.each([
  [`trato://conversations/${ID}`, "Conversation", { conversationId: ID }],
  [`trato://contacts/${ID}?contactId=1`, "Contact", { contactId: ID }],
  [
    `trato://records/company/${ID}`,
    "Record",
    { subjectType: "company", subjectId: ID }
  ]
])("opens %s", (url, name, params) => {
  expect(getLinkAction(url).payload).toMatchObject({ name, params });
});

it.each([
  "br.com.trato.app:/oauth?code=1&state=2",
  "trato://",
  "trato://unknown",
  "trato://conversations/%E0%A4%A",
  `trato://records/user/${ID}`
])("ignores %s", url => {
  expect(getLinkAction(url)).toBeUndefined();
});
