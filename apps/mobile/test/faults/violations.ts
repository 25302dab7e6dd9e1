// Each function returns a description of every violation of one guarantee.

import { isDeepStrictEqual } from "node:util";

function countValues(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return value => counts.get(value) ?? 0;
}

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

export function findInboundViolations(inboundTexts, storedMessages) {
  const getStoredCount = countValues(storedMessages.map(({ body }) => body));
  return inboundTexts
    .filter(text => getStoredCount(text) !== 1)
    .map(text => `"${text}" is stored ${getStoredCount(text)} times`);
}

export function findOutboundViolations(sends, storedMessages, providerTexts) {
  const getProviderCount = countValues(providerTexts);
  const getStoredCount = countValues(storedMessages.map(({ body }) => body));
  const messagesById = indexById(storedMessages);
  return sends.flatMap(({ request, isRejected }) => {
    const { id, body: text } = request.body;
    const status = messagesById.get(id)?.status;
    const counts = [getProviderCount(text), getStoredCount(text)];
    const isFailed = isRejected || status === "failed";
    const isValid = isFailed
      ? counts.every(count => count <= 1)
      : counts.every(count => count === 1);
    return isValid
      ? []
      : `"${text}" (${status}) reached the provider ${counts[0]} times and is stored ${counts[1]} times`;
  });
}

/** A message that was shown as failed and then retried is expected to arrive after later ones. */
export function findOrderViolations(sends, providerTexts) {
  const indexes = new Map(providerTexts.map((text, index) => [text, index]));
  const previousTexts = new Map();
  return sends.flatMap(({ clientName, request, shownError }) => {
    const text = request.body.body;
    if (shownError || !indexes.has(text)) return [];
    const queueKey = `${clientName} ${request.url}`;
    const previousText = previousTexts.get(queueKey);
    previousTexts.set(queueKey, text);
    return indexes.get(text) < indexes.get(previousText)
      ? `"${text}" reached the provider before "${previousText}"`
      : [];
  });
}

/** A record's version counts the writes applied to it, so it must equal the accepted writes. */
export function findCrmViolations(crmWrites, serverRecords) {
  const getRecordId = write => write.changes[0].id;
  const accepted = crmWrites.filter(write => !write.isRejected);
  const getAcceptedCount = countValues(accepted.map(getRecordId));
  const deletedIds = new Set(
    accepted.filter(write => write.request.method === "delete").map(getRecordId)
  );
  const recordsById = indexById(Object.values(serverRecords).flat());
  const typesById = new Map(
    crmWrites.map(write => [getRecordId(write), write.recordType])
  );
  return [...typesById].flatMap(([id, recordType]) => {
    const version = recordsById.get(id)?.version ?? 0;
    const expectedVersion = deletedIds.has(id) ? 0 : getAcceptedCount(id);
    return version === expectedVersion
      ? []
      : `${recordType} ${id} has version ${version}, expected ${expectedVersion}`;
  });
}

export function findCacheViolations({
  clientName,
  cache,
  server,
  onDemandIds
}) {
  return Object.keys(server).flatMap(recordType => {
    const cachedRecords = indexById(cache[recordType]);
    const serverRecords = indexById(server[recordType]);
    const ids = new Set([...cachedRecords.keys(), ...serverRecords.keys()]);
    return [...ids].flatMap(id => {
      const [cached, expected] = [cachedRecords.get(id), serverRecords.get(id)];
      const isValid = cached
        ? isDeepStrictEqual(cached, expected)
        : onDemandIds.has(id);
      return isValid
        ? []
        : `${clientName} has ${recordType} ${JSON.stringify(cached)}, expected ${JSON.stringify(expected)}`;
    });
  });
}
