import type { Records } from "@trato/shared/api";
import { isSearchableQuery } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/ui/Avatar";
import { EmptyState } from "../../components/ui/EmptyState";
import { GroupRow } from "../../components/ui/Group";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { buildContactLeadsQuery } from "../contacts/contactQueries";
import { CreateRecordRow } from "../records/CreateRecordRow";
import { formatFields, joinDetails } from "../records/formatFields";
import { findOrCreateContactLead } from "../records/leadMutations";
import { getSubject, type Subject } from "../records/subject";
import { useProfileToast } from "../records/useProfileToast";
import { SearchSheet } from "../search/SearchSheet";
import { SearchStatus } from "../search/SearchStatus";
import { useRecordSearch } from "../search/useRecordSearch";
import { CreateLeadSheet } from "./CreateLeadSheet";
import { useAddCard } from "./useAddCard";
import { getFirstStage } from "./usePipelines";

interface Props {
  pipeline: Records["pipeline"];
  /** Called with the stage of the card that was added, or that already existed. */
  onShowStage: (stageId: string) => void;
  onClose: () => void;
}

/** The board's "+": adds an existing contact, lead or company to `pipeline`, or creates one. */
export function AddCardSheet({
  pipeline,
  onShowStage,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const addCard = useAddCard();
  const showProfileToast = useProfileToast();
  const [text, setText] = useState("");
  const [typeToCreate, setTypeToCreate] = useState<Subject["type"] | null>(
    null
  );
  const search = useRecordSearch(text);
  const { contacts, companies } = search;
  // A lead that is named after its contact would repeat the contact's row.
  const leads = search.leads.filter(
    lead =>
      !contacts.some(
        ({ id, name }) => id === lead.contact_id && name === lead.name
      )
  );

  /** Adds the result of `resolveSubject`, unless one of `subjects` already has a card. */
  function addCardIfAbsent(
    subjects: { id: string }[],
    resolveSubject: () => Subject
  ): void {
    const [existingCard] = subjects.flatMap(({ id }) =>
      workspace.cache.listRecords({
        recordType: "card",
        where: "payload ->> 'subject_id' = ? AND payload ->> 'pipeline_id' = ?",
        params: [id, pipeline.id]
      })
    );
    if (existingCard)
      showProfileToast(
        t("errors.already_in_pipeline"),
        getSubject(existingCard)
      );
    else addCard(resolveSubject(), pipeline);
    onShowStage(existingCard?.stage_id ?? getFirstStage(pipeline).id);
    onClose();
  }

  function addSubject(
    type: Subject["type"],
    { id, name }: Omit<Subject, "type">
  ): void {
    addCardIfAbsent([{ id }], () => ({ type, id, name }));
  }

  function addContact(contact: Records["contact"]): void {
    addCardIfAbsent(
      workspace.cache.listRecords(buildContactLeadsQuery(contact.id)),
      () => findOrCreateContactLead(workspace, contact)
    );
  }

  function renderMatch(
    type: "contact" | "company" | "lead",
    record: Records[typeof type],
    onPress: () => void
  ): ReactElement {
    const { phone, email } = formatFields(record);
    return (
      <GroupRow
        key={record.id}
        leading={<Avatar name={record.name} size={40} />}
        title={record.name}
        detail={joinDetails([t(`records.types.${type}`), phone || email])}
        onPress={onPress}
      />
    );
  }

  if (typeToCreate === "lead") {
    return <CreateLeadSheet initialName={text.trim()} onClose={onClose} />;
  }
  if (typeToCreate === "company") {
    return (
      <CompanyFormSheet
        initialName={text.trim()}
        onCreated={company => addSubject("company", company)}
        onClose={onClose}
      />
    );
  }
  return (
    <SearchSheet
      title={t("pipeline.addTitle")}
      label={t("pipeline.addSearch")}
      value={text}
      onChangeText={setText}
      onClose={onClose}
      autoFocus
    >
      {contacts.map(contact =>
        renderMatch("contact", contact, () => addContact(contact))
      )}
      {companies.map(company =>
        renderMatch("company", company, () => addSubject("company", company))
      )}
      {leads.map(lead =>
        renderMatch("lead", lead, () => addSubject("lead", lead))
      )}
      {isSearchableQuery(text) && (
        <SearchStatus
          searches={[search]}
          hasResults={contacts.length + companies.length + leads.length > 0}
        />
      )}
      <CreateRecordRow type="lead" onPress={() => setTypeToCreate("lead")} />
      <CreateRecordRow
        type="company"
        onPress={() => setTypeToCreate("company")}
      />
      {!isSearchableQuery(text) && (
        <EmptyState icon="search" text={t("pipeline.addHint")} />
      )}
    </SearchSheet>
  );
}
