import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { buildSnippet } from "./buildSnippet";
import type { ThreadScope } from "./threadContext";
import { useMessageActions } from "./useMessageActions";

interface Props {
  message: Records["message"];
  scope: ThreadScope;
  onClose: () => void;
}

export function MessageMenuSheet({
  message,
  scope,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useMessageActions(message, scope);
  return (
    <MenuSheet
      title={buildSnippet(t, message.kind, message.body)}
      items={actions}
      onClose={onClose}
    />
  );
}
