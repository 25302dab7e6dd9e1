import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import type { VariableValues } from "@trato/shared/messageVariables";
import { fillTemplate, isMediaParameter } from "@trato/shared/templateFilling";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as z from "zod/mini";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createThemedStyles } from "../../styles/useTheme";
import { useBubbleStyles } from "../conversation/bubble/bubbleStyles";
import { sendMessage } from "../conversation/messageMutations";
import type { Attachment } from "../media/attachments";
import { HeaderMediaField } from "./HeaderMediaField";
import { TemplateButtons, TemplateText } from "./TemplateContent";
import {
  buildParameterLabel,
  buildTextsSchema,
  formatIdentifier,
  listInitialTexts,
  listTextParameters,
  mapTextsToValues
} from "./templateForm";

interface Props {
  conversation: Records["conversation"];
  channel: Records["channel"];
  template: Records["template"];
  variables: VariableValues;
  onSent: () => void;
  onClose: () => void;
}

export function TemplateFormSheet({
  conversation,
  channel,
  template,
  variables,
  onSent,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const workspace = useWorkspace();
  const parameters = listTextParameters(template).map(parameter => ({
    ...parameter,
    label: buildParameterLabel(t, template, parameter)
  }));
  const mediaParameter = template.parameters.find(isMediaParameter);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      texts: listInitialTexts(template, variables),
      attachment: null
    },
    resolver: zodResolver(
      z.object({
        texts: buildTextsSchema(t, template),
        attachment: z.custom<Attachment | null>(
          value => value !== null || !mediaParameter,
          t("templates.mediaRequired")
        )
      })
    )
  });
  const { field, fieldState } = useController({ control, name: "attachment" });
  const currentTexts = useWatch({ control, name: "texts" });
  const previewTexts = parameters.map(
    ({ label }, index) => currentTexts[index]?.trim() || `[${label}]`
  );
  const preview = fillTemplate(
    template,
    mapTextsToValues(template, previewTexts)
  );

  const submitForm = handleSubmit(({ texts, attachment }) => {
    const values = mapTextsToValues(template, texts);
    sendMessage(workspace, conversation, {
      template: { record: template, values },
      attachment: attachment ?? undefined
    });
    onSent();
  });

  return (
    <FormSheet
      title={formatIdentifier(template.name)}
      submitLabel={t("conversation.send")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <View aria-label={t("templates.preview")} style={styles.preview}>
        <View
          style={[bubbleStyles.bubble, bubbleStyles.outgoing, styles.bubble]}
        >
          <TemplateText {...preview} />
          <TemplateButtons labels={preview.buttons} />
        </View>
      </View>
      {mediaParameter && (
        <HeaderMediaField
          channel={channel}
          kind={mediaParameter.kind}
          label={buildParameterLabel(t, template, mediaParameter)}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
      {parameters.map(({ key, kind, label, example }, index) => (
        <TextField
          key={key}
          control={control}
          name={`texts.${index}`}
          label={label}
          placeholder={
            example ? t("templates.example", { example }) : undefined
          }
          autoCapitalize="none"
          autoCorrect={kind === "text"}
        />
      ))}
    </FormSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    alignItems: "flex-end",
    padding: 12,
    borderRadius: 14,
    backgroundColor: colors.wallpaper
  },
  bubble: { maxWidth: "92%" }
}));
