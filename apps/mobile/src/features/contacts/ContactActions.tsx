import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useOpenUrl } from "../../components/useOpenUrl";
import { GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { buildMailtoUrl, buildTelUrl } from "./contactUrls";
import { useContactConversations } from "./useContact";
import { useContactByPhone } from "./useContactByPhone";
import { useWhatsAppLauncher, type Recipient } from "./useWhatsAppLauncher";

/** Call, E-mail and WhatsApp for a contact. */
export function ContactActions({
  contact
}: {
  contact: Records["contact"];
}): ReactElement {
  const conversations = useContactConversations(contact.id).items;
  // A customer who hides their number can be answered only in their existing conversation.
  const canMessage =
    contact.phone !== null ||
    conversations.some(({ channel_type }) => channel_type === "whatsapp");
  return (
    <ActionBar
      phone={contact.phone}
      email={contact.email}
      recipient={canMessage ? contact : undefined}
    />
  );
}

/** Call, E-mail and WhatsApp for a company's own phone and e-mail. */
export function CompanyActions({
  company
}: {
  company: Records["company"] | undefined;
}): ReactElement {
  const phone = company?.phone ?? null;
  const knownContact = useContactByPhone(phone);
  const newContact =
    company && phone
      ? { name: company.name, phone, company_id: company.id }
      : undefined;
  return (
    <ActionBar
      phone={phone}
      email={company?.email ?? null}
      recipient={knownContact ?? newContact}
    />
  );
}

interface ActionBarProps {
  phone: string | null;
  email: string | null;
  recipient: Recipient | undefined;
}

function ActionBar({ phone, email, recipient }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { openWhatsApp, channelSheet } = useWhatsAppLauncher();

  return (
    <View style={useStyles().bar}>
      <ActionButton
        icon="phone"
        label={t("records.actions.call")}
        onPress={phone ? () => openUrl(buildTelUrl(phone)) : undefined}
      />
      <ActionButton
        icon="mail"
        label={t("records.actions.email")}
        onPress={email ? () => openUrl(buildMailtoUrl(email)) : undefined}
      />
      <ActionButton
        icon="message-circle"
        label={t("records.actions.whatsApp")}
        onPress={recipient && (() => openWhatsApp(recipient))}
      />
      {channelSheet}
    </View>
  );
}

interface ActionButtonProps {
  icon: IconName;
  label: string;
  /** The button is disabled without it. */
  onPress: (() => void) | undefined;
}

function ActionButton({
  icon,
  label,
  onPress
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const color = onPress ? "accent" : "textSecondary";
  return (
    <Touchable disabled={!onPress} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, !onPress && styles.disabledCircle]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: "row", justifyContent: "center", padding: GUTTER },
  button: { alignItems: "center", gap: 6, width: 92 },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: colors.accentTint
  },
  disabledCircle: { backgroundColor: colors.muted }
}));
