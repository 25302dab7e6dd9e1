import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import * as z from "zod/mini";
import { FormSheet } from "../../components/ui/FormSheet";
import { SelectField } from "../../components/ui/SelectField";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CompanyField } from "../companies/CompanyField";
import { getFieldProps } from "../records/fieldProps";
import { buildNameSchema } from "../records/fieldSchemas";
import { createLead } from "../records/leadMutations";
import { useProfileToast } from "../records/useProfileToast";
import { buildValueSchema, OwnerField, ValueField } from "./cardFields";
import { ExistingLeadBanner } from "./ExistingLeadBanner";
import { StageIcon } from "./StageIcon";
import {
  getFirstStage,
  usePipelines,
  useSelectedPipeline
} from "./usePipelines";

// At a font scale of 1. In less width, the pipeline and the stage each take a row.
const MIN_COLUMN_WIDTH = 150;

interface Props {
  conversation?: Records["conversation"];
  contact?: Records["contact"];
  /** Default: the contact's name. */
  initialName?: string;
  onClose: () => void;
}

export function CreateLeadSheet({
  conversation,
  contact = conversation?.contact,
  initialName = contact?.name ?? "",
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showProfileToast = useProfileToast();
  const pipelines = usePipelines();
  const defaultPipeline = useSelectedPipeline();
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: {
      name: initialName,
      pipeline_id: defaultPipeline?.id ?? "",
      stage_id: defaultPipeline ? getFirstStage(defaultPipeline).id : "",
      value_cents: "",
      company_id: contact?.company_id ?? null,
      owner_id: workspace.getUser().id
    },
    resolver: zodResolver(
      z.object({
        name: buildNameSchema(t),
        pipeline_id: z.string(),
        stage_id: z.string(),
        value_cents: buildValueSchema(t),
        company_id: z.nullable(z.string()),
        owner_id: z.string()
      })
    )
  });
  const pipelineId = useWatch({ control, name: "pipeline_id" });
  const pipeline = pipelines.find(({ id }) => id === pipelineId);
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale }
  ];

  function selectFirstStage(newPipelineId: string): void {
    const newPipeline = pipelines.find(({ id }) => id === newPipelineId);
    if (newPipeline) setValue("stage_id", getFirstStage(newPipeline).id);
  }

  /** An edited form stays mounted, and shows again when the user comes back. */
  function closeUneditedForm(): void {
    if (!formState.isDirty) onClose();
  }

  const submitForm = handleSubmit(({ name, company_id, ...cardFields }) => {
    const lead = createLead(
      workspace,
      {
        name,
        company_id,
        contact_id: contact?.id ?? null,
        source_conversation_id: conversation?.id ?? null
      },
      pipeline && cardFields
    );
    showProfileToast(t("pipeline.leadCreated"), lead);
    onClose();
  });

  return (
    <FormSheet
      title={t("pipeline.newLead")}
      submitLabel={t("records.lead.create")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      {contact && (
        <ExistingLeadBanner contactId={contact.id} onOpen={closeUneditedForm} />
      )}
      <TextField
        control={control}
        {...getFieldProps(t, "name")}
        autoFocus={!initialName}
      />
      {pipeline && (
        <>
          <View style={styles.row}>
            <View style={columnStyle}>
              <SelectField
                control={control}
                name="pipeline_id"
                label={t("pipeline.title")}
                options={pipelines.map(({ id, name }) => ({
                  value: id,
                  label: name
                }))}
                onChange={selectFirstStage}
              />
            </View>
            <View style={columnStyle}>
              <SelectField
                control={control}
                name="stage_id"
                label={t("pipeline.stage")}
                options={pipeline.stages.map(({ id, name, kind }) => ({
                  value: id,
                  label: name,
                  leading: <StageIcon kind={kind} />
                }))}
              />
            </View>
          </View>
          <ValueField control={control} name="value_cents" />
        </>
      )}
      <CompanyField control={control} name="company_id" />
      {pipeline && <OwnerField control={control} name="owner_id" />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 16 },
  column: { flexGrow: 1, flexShrink: 1 }
});
