import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../components/ui/Avatar";
import { useRecord } from "../../hooks/useRecords";

export function OwnerAvatar({
  ownerId
}: {
  ownerId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const owner = useRecord("user", ownerId);
  if (!owner) return null;
  return (
    <View
      role="img"
      aria-label={t("pipeline.ownerLabel", { name: owner.name })}
    >
      <Avatar name={owner.name} size={28} />
    </View>
  );
}
