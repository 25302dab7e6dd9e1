import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationAction,
  type Route
} from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import {
  discardRefusedConversations,
  replaceLocalId,
  resolveDuplicates
} from "./duplicates";

/** Resolves duplicates as the outbox changes, and replaces or closes their open screens. */
export function useDuplicateResolution(): void {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const entries = useStore(workspace.outbox.entries);

  useEffect(() => {
    function updateScreen(
      recordId: string,
      buildAction: (route: Route<string>) => NavigationAction
    ): void {
      const state = rootNavigation?.getRootState();
      const route = state?.routes.find(({ params = {} }) =>
        Object.values(params).includes(recordId)
      );
      if (!route) return;
      rootNavigation?.dispatch({
        ...buildAction(route),
        source: route.key,
        target: state?.key
      });
    }

    for (const duplicate of resolveDuplicates(workspace)) {
      updateScreen(duplicate.localId, ({ name, params }) =>
        StackActions.replace(name, replaceLocalId(params, duplicate))
      );
    }
    for (const conversationId of discardRefusedConversations(workspace)) {
      updateScreen(conversationId, () => StackActions.pop());
      showToast({ text: t("errors.assigned_to_colleague") });
    }
  }, [workspace, rootNavigation, entries, showToast, t]);
}
