import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View
} from "react-native";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { StackScreen } from "../../components/StackScreen";
import { IconButton } from "../../components/ui/IconButton";
import { TabStrip } from "../../components/ui/TabStrip";
import type { StackRouteProps } from "../../navigation/routes";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { CompanyActions, ContactActions } from "../contacts/ContactActions";
import { useTrackRecentRecord } from "../search/recentRecords";
import { ContactsTab } from "./ContactsTab";
import { FailedEditBanner } from "./FailedEditBanner";
import { FollowUpsTab } from "./FollowUpsTab";
import { HistoryTab } from "./HistoryTab";
import { LeadFormSheet } from "./LeadFormSheet";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { NotesTab } from "./NotesTab";
import { PipelineCards } from "./PipelineCards";
import { ProfileHeader } from "./ProfileHeader";
import { ProfilePlaceholder } from "./ProfilePlaceholder";
import { useNameVisibility } from "./useNameVisibility";
import { useSubjectProfile } from "./useSubjectProfile";

const TABS = ["contacts", "notes", "followUps", "history"] as const;
const TAB_STRIP_INDEX = 1;
// A header that takes more of the window's height leaves a tab's content out of view.
const MAX_HEADER_FRACTION = 0.6;

type Tab = (typeof TABS)[number];

export function RecordScreen({
  route
}: StackRouteProps<"Record">): ReactElement {
  const { subjectType, subjectId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>("contacts");
  const [isEditing, setIsEditing] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  const windowHeight = useWindowDimensions().height;
  const { isNameHidden, scrollProps } = useNameVisibility();
  const { source, subject, lead, company, contact, phoneSource } =
    useSubjectProfile(subjectType, subjectId);
  useTrackRecentRecord(subjectType, source.record?.id);
  const title = t(`records.types.${subjectType}`);
  const openForm = (): void => setIsEditing(true);
  const closeForm = (): void => setIsEditing(false);

  function selectTab(selectedTab: Tab): void {
    setTab(selectedTab);
    if (headerHeightRef.current > windowHeight * MAX_HEADER_FRACTION)
      scrollViewRef.current?.scrollTo({ y: headerHeightRef.current });
  }

  function renderActions(): ReactElement {
    if (contact) return <ContactActions contact={contact} />;
    if (!phoneSource.record && phoneSource.errorCode)
      return (
        <LoadFailureNotice
          source={phoneSource}
          text={t("records.phoneNotCached")}
        />
      );
    return <CompanyActions company={lead?.contact_id ? undefined : company} />;
  }

  if (!subject) return <ProfilePlaceholder title={title} source={source} />;
  return (
    <StackScreen
      title={isNameHidden ? subject.name : title}
      actions={
        <IconButton
          icon="pencil"
          label={t(`records.${subjectType}.edit`)}
          isDisabled={!source.record}
          onPress={openForm}
        />
      }
    >
      <FailedEditBanner recordId={subject.id} onReview={openForm} />
      {contact && (
        <FailedEditBanner recordId={contact.id} onReview={openForm} />
      )}
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={[TAB_STRIP_INDEX]}
        {...scrollProps}
      >
        <View
          onLayout={({ nativeEvent }) => {
            headerHeightRef.current = nativeEvent.layout.height;
          }}
        >
          <ProfileHeader
            name={subject.name}
            subtitle={lead && company?.name}
            tags={source.record?.tags}
          />
          {renderActions()}
          <PipelineCards subject={subject} />
        </View>
        <TabStrip
          tabs={TABS.map(key => ({ key, label: t(`records.tabs.${key}`) }))}
          selectedKey={tab}
          onSelect={selectTab}
        />
        <View style={styles.tabContent}>
          {tab === "contacts" &&
            (source.record ? (
              <ContactsTab lead={lead} company={company} />
            ) : (
              <LoadPlaceholder
                source={source}
                emptyIcon="users"
                emptyText={t("records.contact.empty")}
              />
            ))}
          {tab === "notes" && <NotesTab subject={subject} />}
          {tab === "followUps" && <FollowUpsTab subject={subject} />}
          {tab === "history" && <HistoryTab subject={subject} />}
        </View>
      </ScrollView>
      {isEditing && lead && <LeadFormSheet lead={lead} onClose={closeForm} />}
      {isEditing && !lead && company && (
        <CompanyFormSheet company={company} onClose={closeForm} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the tabs from jumping when a shorter one is selected.
  tabContent: { minHeight: 360, paddingBottom: 24 }
});
