import type { Records } from "@trato/shared/api";
import { isSearchableQuery } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { OptionRow } from "../../components/ui/OptionRow";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { buildContactLeadsQuery } from "../contacts/contactQueries";
import { formatFields, joinDetails } from "../records/formatFields";
import { findOrCreateContactLead } from "../records/leadMutations";
import { getSubject, type Subject } from "../records/subject";
import { useProfileToast } from "../records/useProfileToast";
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

  function describeMatch(
    type: "contact" | "company",
    record: Records[typeof type]
  ): string {
    const { phone, email } = formatFields(record);
    return joinDetails([t(`records.types.${type}`), phone || email]);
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
    <Sheet title={t("pipeline.addTitle")} onClose={onClose}>
      <SearchField
        label={t("pipeline.addSearch")}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {contacts.map(contact => (
        <OptionRow
          key={contact.id}
          icon="user"
          label={contact.name}
          description={describeMatch("contact", contact)}
          onPress={() => addContact(contact)}
        />
      ))}
      {companies.map(company => (
        <OptionRow
          key={company.id}
          icon="building-2"
          label={company.name}
          description={describeMatch("company", company)}
          onPress={() => addSubject("company", company)}
        />
      ))}
      {leads.map(lead => (
        <OptionRow
          key={lead.id}
          icon="handshake"
          label={lead.name}
          description={t("records.types.lead")}
          onPress={() => addSubject("lead", lead)}
        />
      ))}
      {isSearchableQuery(text) &&
        contacts.length + companies.length + leads.length === 0 && (
          <LoadPlaceholder
            source={search}
            emptyIcon="search"
            emptyText={t("pipeline.noMatches")}
          />
        )}
      <OptionRow
        icon="plus"
        label={t("pipeline.newLead")}
        onPress={() => setTypeToCreate("lead")}
      />
      <OptionRow
        icon="plus"
        label={t("records.company.create")}
        onPress={() => setTypeToCreate("company")}
      />
    </Sheet>
  );
}
