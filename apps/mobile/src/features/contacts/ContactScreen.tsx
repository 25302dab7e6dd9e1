import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { StackScreen } from "../../components/StackScreen";
import { Group, SectionHeading } from "../../components/ui/Group";
import { IconButton } from "../../components/ui/IconButton";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRecords } from "../../hooks/useRecords";
import type { StackRouteProps } from "../../navigation/routes";
import { useCompany } from "../companies/useCompany";
import { ConversationRow } from "../inbox/ConversationRow";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import { DetailsGroup } from "../records/DetailsGroup";
import { FailedEditBanner } from "../records/FailedEditBanner";
import { LeadsSection } from "../records/LeadsSection";
import { ProfileHeader } from "../records/ProfileHeader";
import { ProfilePlaceholder } from "../records/ProfilePlaceholder";
import { useNameVisibility } from "../records/useNameVisibility";
import { useTrackRecentRecord } from "../search/recentRecords";
import { ContactActions } from "./ContactActions";
import { ContactFormSheet } from "./ContactFormSheet";
import { buildConversationsQuery } from "./contactQueries";
import { useContact } from "./useContact";

export function ContactScreen({
  route
}: StackRouteProps<"Contact">): ReactElement {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<"edit" | "createLead" | null>(
    null
  );
  const source = useContact(contactId);
  const contact = source.record;
  const company = useCompany(contact?.company_id).record;
  // ContactActions fetches them.
  const conversations = useRecords(buildConversationsQuery(contactId));
  useTrackRecentRecord("contact", contact?.id);
  const { isNameHidden, scrollProps } = useNameVisibility();
  const title = t("records.types.contact");
  const openForm = (): void => setOpenSheet("edit");
  const closeSheet = (): void => setOpenSheet(null);

  if (!contact) return <ProfilePlaceholder title={title} source={source} />;
  return (
    <StackScreen
      title={isNameHidden ? contact.name : title}
      actions={
        <IconButton
          icon="pencil"
          label={t("records.contact.edit")}
          onPress={openForm}
        />
      }
    >
      <FailedEditBanner recordId={contactId} onReview={openForm} />
      <ScrollView contentContainerStyle={styles.content} {...scrollProps}>
        <ProfileHeader name={contact.name} tags={contact.tags} />
        <ContactActions contact={contact} />
        <DetailsGroup record={contact} parentCompany={company} />
        <LeadsSection
          parentField="contact_id"
          parentId={contactId}
          onCreate={() => setOpenSheet("createLead")}
        />
        {conversations.length > 0 && (
          <>
            <SectionHeading title={t("records.contact.conversations")} />
            <Group>
              {conversations.map(conversation => (
                <ConversationRow
                  key={conversation.id}
                  conversation={conversation}
                  now={now}
                />
              ))}
            </Group>
          </>
        )}
      </ScrollView>
      {openSheet === "edit" && (
        <ContactFormSheet contact={contact} onClose={closeSheet} />
      )}
      {openSheet === "createLead" && (
        <CreateLeadSheet contact={contact} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
