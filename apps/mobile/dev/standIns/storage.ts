import type { KeyValueStore } from "../../src/platform/keyValueStore";
import type { Keystore } from "../../src/platform/keystore";

export function createInMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key)
  };
}

/** An unencrypted keystore on top of `store`. */
export function createFakeKeystore(store: KeyValueStore): Keystore {
  return {
    readSecret: () => Promise.resolve(store.getItem("keystore")),
    writeSecret: secret => Promise.resolve(store.setItem("keystore", secret)),
    deleteSecret: () => Promise.resolve(store.removeItem("keystore"))
  };
}
