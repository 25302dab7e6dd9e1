import { normalizePhoneNumber } from "@trato/shared/phone";
import { isSearchableQuery } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { TabScreen } from "../../components/TabScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { SectionHeading } from "../../components/ui/Group";
import { SearchField } from "../../components/ui/SearchField";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { RecordRow } from "../records/RecordRow";
import { CreateActions } from "./CreateActions";
import { MessageResultRow } from "./MessageResultRow";
import { PhoneActions } from "./PhoneActions";
import { useRecentRecords } from "./recentRecords";
import { ResultSection } from "./ResultSection";
import { SearchStatus } from "./SearchStatus";
import { useMessageSearch } from "./useMessageSearch";
import { useRecordSearch } from "./useRecordSearch";

const RECORD_GROUPS = [
  { group: "leads", type: "lead" },
  { group: "companies", type: "company" },
  { group: "contacts", type: "contact" }
] as const;
// Excludes a phone number, a CNPJ and an e-mail address.
const NAME_PATTERN = /^\s*\p{L}[^@]*$/u;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [text, setText] = useState("");
  const recordSearch = useRecordSearch(text);
  const messageSearch = useMessageSearch(text);
  const phone = normalizePhoneNumber(text);
  const hasResults =
    messageSearch.messages.length > 0 ||
    RECORD_GROUPS.some(({ group }) => recordSearch[group].length > 0);
  const isSearching = isSearchableQuery(text);
  const isUnknownName =
    !recordSearch.isLoading && !hasResults && NAME_PATTERN.test(text);

  return (
    <TabScreen title={t("search.title")}>
      <SearchField
        label={t("search.field")}
        value={text}
        onChangeText={setText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {isSearching && (
          <>
            {phone && (
              <PhoneActions
                phone={phone}
                hasContact={recordSearch.contacts.some(
                  contact => contact.phone === phone
                )}
              />
            )}
            {RECORD_GROUPS.map(({ group, type }) => (
              <ResultSection key={group} title={t(`search.groups.${group}`)}>
                {recordSearch[group].map(({ id }) => (
                  <RecordRow key={id} type={type} id={id} />
                ))}
              </ResultSection>
            ))}
            <ResultSection title={t("search.groups.messages")}>
              {messageSearch.messages.map(message => (
                <MessageResultRow
                  key={message.id}
                  message={message}
                  query={text}
                  now={now}
                />
              ))}
            </ResultSection>
            <SearchStatus
              searches={[recordSearch, messageSearch]}
              hasResults={hasResults}
            />
          </>
        )}
        <CreateActions
          isVisible={!isSearching || isUnknownName}
          initialName={text.trim()}
        />
        {!isSearching && <RecentRecords />}
      </ScrollView>
    </TabScreen>
  );
}

function RecentRecords(): ReactElement {
  const { t } = useTranslation();
  const references = useRecentRecords();
  if (references.length === 0)
    return <EmptyState icon="search" text={t("search.hint")} />;
  return (
    <>
      <SectionHeading title={t("search.recent")} />
      {references.map(reference => (
        <RecordRow
          key={reference.id}
          {...reference}
          typeLabel={t(`records.types.${reference.type}`)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: 16 }
});
