import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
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
    <Sheet
      title={buildSnippet(t, message.kind, message.body)}
      onClose={onClose}
    >
      {actions.map(action => (
        <OptionRow
          key={action.name}
          icon={action.icon}
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
