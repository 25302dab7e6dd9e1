import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfViewProps } from "../../media";

export function NativePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return <Pdf source={{ uri }} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: "transparent" }
});
