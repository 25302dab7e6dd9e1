import type { Records } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/ui/Avatar";
import { OptionRow } from "../../components/ui/OptionRow";
import { useRecord } from "../../hooks/useRecords";
import { formatDay } from "../../i18n/dates";
import { getSubject } from "../pipeline/getSubject";
import { useOpenSubject } from "../pipeline/useOpenSubject";
import { joinDetails } from "../records/formatFields";

interface Props {
  card: Records["card"];
  now: Date;
}

export function WonCardRow({ card, now }: Props): ReactElement {
  const { t } = useTranslation();
  const openSubject = useOpenSubject();
  const owner = useRecord("user", card.owner_id);
  return (
    <OptionRow
      leading={<Avatar name={card.subject_name} />}
      label={card.subject_name}
      description={joinDetails([
        formatBrlAmount(card.value_cents),
        formatDay(t, card.stage_entered_at, now),
        owner?.name
      ])}
      onPress={() => openSubject(getSubject(card))}
    />
  );
}
