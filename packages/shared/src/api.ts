import type { components } from "./generated/api";

export type { paths as ApiPaths } from "./generated/api";

/** The server's request and response bodies, by their OpenAPI name. */
export type Schemas = components["schemas"];

export type ServerEvent = Schemas["EventPage"]["items"][number];

/** Every kind of record that has an event, and that the app can therefore cache. */
export type Records = {
  [
    Event in Extract<
      ServerEvent,
      { record_type: string }
    > as Event["record_type"]
  ]: Event["data"];
};

export type RecordType = keyof Records;
