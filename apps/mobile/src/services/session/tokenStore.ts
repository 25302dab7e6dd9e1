import type { Keystore } from "../../platform/keystore";
import { createSerialQueue } from "../../platform/serialQueue";
import type { TokenPair } from "./oauth";

interface Secret {
  tokens: TokenPair | null;
  /** The refresh tokens of ended sessions that the server has yet to revoke. */
  tokensToRevoke: string[];
}

const EMPTY_SECRET: Secret = { tokens: null, tokensToRevoke: [] };

/** The content of the keystore. */
export class TokenStore {
  private readonly enqueue = createSerialQueue();

  constructor(private readonly keystore: Keystore) {}

  getSecret(): Promise<Secret> {
    return this.enqueue(() => this.readKeystore());
  }

  saveTokens(tokens: TokenPair | null): Promise<void> {
    return this.updateSecret(secret => ({ ...secret, tokens }));
  }

  markTokensForRevocation(): Promise<void> {
    return this.updateSecret(({ tokens, tokensToRevoke }) => ({
      tokens: null,
      tokensToRevoke: tokensToRevoke.concat(tokens?.refresh_token ?? [])
    }));
  }

  deleteRevokedToken(refreshToken: string): Promise<void> {
    return this.updateSecret(({ tokens, tokensToRevoke }) => ({
      tokens,
      tokensToRevoke: tokensToRevoke.filter(token => token !== refreshToken)
    }));
  }

  private async readKeystore(): Promise<Secret> {
    const text = await this.keystore.readSecret();
    return text === null ? EMPTY_SECRET : (JSON.parse(text) as Secret);
  }

  private updateSecret(transform: (secret: Secret) => Secret): Promise<void> {
    return this.enqueue(async () => {
      const secret = transform(await this.readKeystore());
      if (secret.tokens === null && secret.tokensToRevoke.length === 0)
        await this.keystore.deleteSecret();
      else await this.keystore.writeSecret(JSON.stringify(secret));
    });
  }
}
