import type { ReactElement } from "react";
import { useStore } from "zustand";
import { NoMembershipScreen } from "../features/auth/NoMembershipScreen";
import { SignInScreen } from "../features/auth/SignInScreen";
import { useServices } from "../hooks/useServices";
import { WorkspaceContext } from "../hooks/useWorkspace";
import { RootNavigator } from "../navigation/RootNavigator";
import { usePendingLink } from "../navigation/usePendingLink";
import { WorkspaceEffects } from "./WorkspaceEffects";

export function SessionGate(): ReactElement {
  const state = useStore(useServices().session.store);
  const pendingLink = usePendingLink();
  switch (state.status) {
    case "signedOut":
      return <SignInScreen hasSessionExpired={state.hasExpired} />;
    case "noMembership":
      return <NoMembershipScreen email={state.email} />;
    case "signedIn":
      return (
        <WorkspaceContext value={state.workspace}>
          <RootNavigator pendingLink={pendingLink}>
            <WorkspaceEffects />
          </RootNavigator>
        </WorkspaceContext>
      );
  }
}
