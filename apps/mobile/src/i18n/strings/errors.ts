import { defineStrings } from "../defineStrings";

/** Keyed by the server's problem `code`, or by a failed message's `error`. */
export const errors = defineStrings({
  "pt-BR": {
    unknown: "Algo deu errado. Tente de novo.",
    network_error:
      "Não foi possível falar com o servidor. Confira sua internet.",
    not_found: "Este item foi removido ou está com outra pessoa da equipe.",
    invalid_request: "O servidor não aceitou estes dados.",
    record_deleted: "Este item já foi excluído.",
    manager_required: "Só um gerente pode fazer isto.",
    no_membership: "Sua conta foi desativada. Fale com o gerente.",
    service_unavailable:
      "O Trato está fora do ar. Tente de novo em alguns minutos.",
    content_too_large: "O arquivo é grande demais para enviar.",
    plan_feature_required:
      "Este recurso não faz parte do plano da sua empresa. Para usá-lo, fale com quem administra a conta.",
    already_assigned: "Outra pessoa assumiu esta conversa antes.",
    version_conflict:
      "Outra pessoa alterou este item antes. Ficou valendo a alteração dela.",
    already_in_pipeline: "Já está neste funil",
    stage_not_in_pipeline: "Esta etapa não existe mais no funil.",
    phone_in_use: "Já existe um contato com este telefone.",
    author_required: "Só quem escreveu a nota pode alterá-la.",
    assigned_to_colleague: "Outra pessoa da equipe já atende este contato.",
    contact_has_no_phone: "Este contato não tem telefone.",
    conversation_exists: "Já existe uma conversa com este contato.",
    customer_replied:
      "O cliente escreveu de novo, e a conversa continua aberta.",
    controlled_by_another_app:
      "Outro aplicativo está controlando esta conversa. Avise o gerente.",
    message_not_failed: "Esta mensagem já foi enviada.",
    window_closed: "O prazo para responder terminou antes do envio.",
    unconfirmed:
      "O canal não confirmou o envio. Se você reenviar, o cliente pode receber duas vezes.",
    rate_limited:
      "Muitos envios em pouco tempo. Aguarde um pouco e tente de novo.",
    provider_unavailable:
      "O canal está fora do ar. Tente de novo em alguns minutos.",
    channel_disconnected:
      "O canal está desconectado. Peça ao gerente para reconectá-lo.",
    channel_restricted: "A Meta restringiu este canal. Avise o gerente.",
    payment_required:
      "Há um problema de pagamento na conta da Meta. Avise o gerente.",
    recipient_unavailable:
      "O cliente não pode receber mensagens por este canal. Tente outro contato.",
    recipient_opted_out:
      "O cliente pediu para não receber mensagens de marketing.",
    marketing_limit:
      "O cliente já recebeu muitas mensagens de marketing. Aguarde 24 horas.",
    media_rejected: "O canal não aceitou este arquivo. Tente outro formato.",
    template_rejected: "O WhatsApp não aceitou este modelo. Escolha outro.",
    template_unavailable:
      "Este modelo não está mais disponível. Escolha outro.",
    template_parameter_required:
      "Este modelo mudou e agora pede outros campos.",
    template_media_mismatch: "Este modelo pede outro tipo de anexo.",
    text_too_long:
      "O texto é longo demais para este canal. Copie e envie em partes.",
    caption_too_long:
      "A legenda é longa demais. Envie o texto separado do anexo.",
    media_type_unsupported: "Este canal não aceita este tipo de arquivo.",
    media_too_large: "O arquivo é grande demais para este canal.",
    storage_full: "Sem espaço no aparelho. Libere espaço e tente de novo.",
    no_app_for_url: "Nenhum aplicativo deste aparelho abre este link.",
    rejected: "O canal recusou esta mensagem."
  },
  en: {
    unknown: "Something went wrong. Try again.",
    network_error: "Couldn't reach the server. Check your connection.",
    not_found: "This item was removed or is with a teammate.",
    invalid_request: "The server didn't accept this data.",
    record_deleted: "This item has been deleted.",
    manager_required: "Only a manager can do this.",
    no_membership: "Your account was deactivated. Talk to your manager.",
    service_unavailable: "Trato is down. Try again in a few minutes.",
    content_too_large: "The file is too large to send.",
    plan_feature_required:
      "This feature isn't part of your company's plan. To upgrade, talk to whoever manages the account.",
    already_assigned: "Someone else took this conversation first.",
    version_conflict: "Someone else changed this first. Their change was kept.",
    already_in_pipeline: "Already in this pipeline",
    stage_not_in_pipeline: "This stage is no longer in the pipeline.",
    phone_in_use: "A contact with this phone number already exists.",
    author_required: "Only its author can change a note.",
    assigned_to_colleague: "A teammate is already handling this contact.",
    contact_has_no_phone: "This contact has no phone number.",
    conversation_exists: "There's already a conversation with this contact.",
    customer_replied:
      "The customer wrote again, so the conversation stays open.",
    controlled_by_another_app:
      "Another app controls this conversation. Tell your manager.",
    message_not_failed: "This message was already sent.",
    window_closed: "The time to reply ran out before this was sent.",
    unconfirmed:
      "The channel didn't confirm this message. If you retry, the customer may get it twice.",
    rate_limited:
      "Too many requests in a short time. Wait a moment and try again.",
    provider_unavailable: "The channel is down. Try again in a few minutes.",
    channel_disconnected:
      "The channel is disconnected. Ask your manager to reconnect it.",
    channel_restricted: "Meta has restricted this channel. Tell your manager.",
    payment_required:
      "The Meta account has a payment problem. Tell your manager.",
    recipient_unavailable:
      "The customer can't receive messages on this channel. Try another way.",
    recipient_opted_out:
      "The customer asked not to receive marketing messages.",
    marketing_limit:
      "The customer has had too many marketing messages. Wait 24 hours.",
    media_rejected: "The channel didn't accept this file. Try another format.",
    template_rejected: "WhatsApp didn't accept this template. Choose another.",
    template_unavailable:
      "This template is no longer available. Choose another.",
    template_parameter_required:
      "This template changed and now needs other fields.",
    template_media_mismatch: "This template needs another kind of attachment.",
    text_too_long:
      "The text is too long for this channel. Copy it and send it in parts.",
    caption_too_long:
      "The caption is too long. Send the text apart from the attachment.",
    media_type_unsupported: "This channel doesn't accept this type of file.",
    media_too_large: "The file is too large for this channel.",
    storage_full: "This phone is out of space. Free some and try again.",
    no_app_for_url: "No app on this phone opens this link.",
    rejected: "The channel refused this message."
  }
});
