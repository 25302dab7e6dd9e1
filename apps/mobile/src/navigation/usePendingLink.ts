import type { NavigationAction } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { Linking } from "react-native";
import { useServices } from "../hooks/useServices";
import { getLinkAction } from "./linking";

export interface PendingLink {
  action: NavigationAction | null;
  clearAction: () => void;
}

/** Holds the newest deep link or opened notification until a navigator exists to open it. */
export function usePendingLink(): PendingLink {
  const { push } = useServices().platform;
  const [action, setAction] = useState<NavigationAction | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const linkAction = url && getLinkAction(url);
      if (linkAction) setAction(linkAction);
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) =>
      handleUrl(url)
    );
    const unsubscribePush = push.onMessage(({ url }) => handleUrl(url));
    return () => {
      subscription.remove();
      unsubscribePush();
    };
  }, [push]);

  return { action, clearAction: useCallback(() => setAction(null), []) };
}
