import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { Subject } from "../records/subject";

/** Returns the function that opens the record of a lead or company. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ type, id }) =>
      navigation.navigate("Record", { subjectType: type, subjectId: id }),
    [navigation]
  );
}
