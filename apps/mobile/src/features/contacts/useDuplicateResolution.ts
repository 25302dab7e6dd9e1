import {
  NavigationContainerRefContext,
  StackActions
} from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "../../hooks/useWorkspace";
import { replaceLocalId, resolveDuplicates } from "./duplicates";

/** Resolves duplicates when a write fails, and moves their open screens to the server's record. */
export function useDuplicateResolution(): void {
  const workspace = useWorkspace();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const failedEntries = useStore(
    workspace.outbox.entries,
    useShallow(entries => entries.filter(entry => entry.errorCode !== null))
  );

  useEffect(() => {
    for (const duplicate of resolveDuplicates(workspace)) {
      const state = rootNavigation?.getRootState();
      const route = state?.routes.find(({ params = {} }) =>
        Object.values(params).includes(duplicate.localId)
      );
      if (!route) continue;
      rootNavigation?.dispatch({
        ...StackActions.replace(
          route.name,
          replaceLocalId(route.params, duplicate)
        ),
        source: route.key,
        target: state?.key
      });
    }
  }, [workspace, rootNavigation, failedEntries]);
}
