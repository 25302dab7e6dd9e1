import type { ReactElement, ReactNode } from "react";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import logo from "../../assets/logo.png";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";

interface Props {
  headline: string;
  description: string;
  /** The actions, at the bottom of the screen. */
  children: ReactNode;
}

export function WelcomeLayout({
  headline,
  description,
  children
}: Props): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Image source={logo} style={styles.logo} />
            <Text variant="display" color="accent">
              Trato
            </Text>
          </View>
          <Text role="heading" variant="display">
            {headline}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: 24 },
  introduction: { flexGrow: 1, justifyContent: "center", gap: 12 },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    marginBottom: 20
  },
  logo: { width: 64, height: 64 }
});
