import type { Records } from "@trato/shared/api";
import type { VariableValues } from "@trato/shared/messageVariables";
import { filterByQuery } from "@trato/shared/search";
import { fillTemplate } from "@trato/shared/templateFilling";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReferenceListPlaceholder } from "../../components/LoadPlaceholder";
import { EmptyState } from "../../components/ui/EmptyState";
import { OptionRow } from "../../components/ui/OptionRow";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";
import { useRecords } from "../../hooks/useRecords";
import { buildSnippet } from "../conversation/buildSnippet";
import {
  formatIdentifier,
  listInitialTexts,
  mapTextsToValues
} from "./templateForm";
import { TemplateFormSheet } from "./TemplateFormSheet";

const MIN_COUNT_FOR_SEARCH = 8;

type Template = Records["template"];

interface Props {
  conversation: Records["conversation"];
  channel: Records["channel"];
  variables: VariableValues;
  onClose: () => void;
}

/** Lists the channel's approved templates, then shows the form of the chosen one. */
export function TemplateSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const [template, setTemplate] = useState<Template | null>(null);

  if (template) {
    return (
      <TemplateFormSheet
        {...props}
        template={template}
        onSent={props.onClose}
        onClose={() => setTemplate(null)}
      />
    );
  }
  return (
    <Sheet title={t("templates.title")} onClose={props.onClose}>
      <TemplateList
        channelId={props.channel.id}
        variables={props.variables}
        onSelect={setTemplate}
      />
    </Sheet>
  );
}

interface ListProps {
  channelId: string;
  variables: VariableValues;
  onSelect: (template: Template) => void;
}

function TemplateList({
  channelId,
  variables,
  onSelect
}: ListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const templates = useRecords({
    recordType: "template",
    where: "payload ->> 'channel_id' = ? AND payload ->> 'status' = 'approved'",
    params: [channelId],
    orderBy: "payload ->> 'unsupported_reason' IS NOT NULL, payload ->> 'name'"
  });
  const matches = filterByQuery(templates, query, item => [
    item.name,
    item.body
  ]);

  function buildLabel({ id, name, language }: Template): string {
    const hasTranslation = templates.some(
      item => item.name === name && item.id !== id
    );
    return formatIdentifier(name) + (hasTranslation ? ` (${language})` : "");
  }

  function buildDescription(template: Template): string {
    if (template.unsupported_reason)
      return t(`templates.unsupported.${template.unsupported_reason}`);
    const texts = listInitialTexts(template, variables).map(
      text => text || "___"
    );
    const { body } = fillTemplate(template, mapTextsToValues(template, texts));
    return buildSnippet(t, "template", body);
  }

  if (templates.length === 0)
    return (
      <ReferenceListPlaceholder
        recordType="template"
        emptyIcon="layout-template"
        emptyText={t("templates.empty")}
      />
    );
  return (
    <>
      {templates.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField
          label={t("templates.search")}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 && (
        <EmptyState icon="search-x" text={t("templates.noMatch")} />
      )}
      {matches.map(template => (
        <OptionRow
          key={template.id}
          label={buildLabel(template)}
          description={buildDescription(template)}
          isDisabled={template.unsupported_reason !== null}
          onPress={() => onSelect(template)}
        />
      ))}
    </>
  );
}
