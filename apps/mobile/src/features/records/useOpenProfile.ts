import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { ProfileReference } from "../../data/recentRecordRepository";

/** Returns the function that opens the screen of a lead, company or contact. */
export function useOpenProfile(): (reference: ProfileReference) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ type, id }) => {
      if (type === "contact") navigation.navigate("Contact", { contactId: id });
      else navigation.navigate("Record", { subjectType: type, subjectId: id });
    },
    [navigation]
  );
}
