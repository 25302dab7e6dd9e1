import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from "react-native-keychain";
import type { Keystore } from "../keystore";

const SERVICE = "br.com.trato.app.session";

export const nativeKeystore: Keystore = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    // Both options let a background refresh read the tokens while the phone is locked.
    await setGenericPassword("session", secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  }
};
