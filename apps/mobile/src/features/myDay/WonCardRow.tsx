import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import { useRecord } from "../../hooks/useRecords";
import { formatDay } from "../../i18n/dates";
import { formatCardValue } from "../pipeline/formatCardValue";
import { getSubject } from "../records/subject";
import { useOpenProfile } from "../records/useOpenProfile";
import { joinDetails } from "../records/formatFields";

interface Props {
  card: Records["card"];
  now: Date;
}

export function WonCardRow({ card, now }: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const owner = useRecord("user", card.owner_id);
  return (
    <GroupRow
      leading={<Avatar name={card.subject_name} />}
      title={card.subject_name}
      detail={joinDetails([
        formatCardValue(t, card),
        formatDay(t, card.stage_entered_at, now),
        owner?.name
      ])}
      onPress={() => openProfile(getSubject(card))}
    />
  );
}
