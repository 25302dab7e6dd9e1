import { useState } from "react";

interface ScrollAnchor {
  /** The message at which the list mounts; undefined for its end. */
  messageId: string | undefined;
  /** How many times `messageId` has changed to a message id. */
  changeCount: number;
  /** After this call, a `firstUnreadId` that loads late does not move the list. */
  ignoreUnreadMessages: () => void;
}

/** The anchor is `firstUnreadId` until the first `targetId`, and `targetId` from then on. */
export function useScrollAnchor(
  targetId: string | undefined,
  firstUnreadId: string | undefined
): ScrollAnchor {
  const [isUnreadIgnored, setIsUnreadIgnored] = useState(false);
  if (targetId && !isUnreadIgnored) setIsUnreadIgnored(true);
  const messageId = isUnreadIgnored ? targetId : firstUnreadId;

  const [anchor, setAnchor] = useState({ messageId, changeCount: 0 });
  if (anchor.messageId !== messageId)
    setAnchor({
      messageId,
      changeCount: anchor.changeCount + (messageId ? 1 : 0)
    });
  return { ...anchor, ignoreUnreadMessages: () => setIsUnreadIgnored(true) };
}
