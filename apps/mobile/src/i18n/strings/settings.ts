import { defineStrings } from "../defineStrings";

export const settings = defineStrings({
  "pt-BR": {
    title: "Ajustes",
    editName: "Editar nome",
    nameField: "Seu nome",
    roles: { agent: "Atendente", manager: "Gerente" },
    availability: "Disponibilidade",
    statuses: { online: "Online", away: "Ausente", offline: "Offline" },
    statusEffects: {
      online: "Avisos das suas conversas e das que estão sem responsável",
      away: "Avisos só das suas conversas"
    },
    offlineEffects: {
      android: "Sem avisos de conversas com o app fechado",
      ios: "Fora do expediente. Suas conversas ainda avisam"
    },
    notifications: "Notificações",
    toggles: {
      notify_new_message: "Nova mensagem",
      notify_assignment: "Atribuída a mim",
      notify_follow_up_due: "Hora do follow-up"
    },
    permissionDenied:
      "As notificações estão bloqueadas: você não saberá de novas mensagens nem de follow-ups. Toque para ativar.",
    noBackgroundDelivery:
      "O envio em segundo plano não está configurado. Neste iPhone, as mensagens só avisam com o Trato aberto. Fale com quem administra o Trato na sua empresa.",
    sendTest: "Enviar notificação de teste",
    testSent: "Teste enviado. A notificação chega em instantes.",
    appearance: "Aparência",
    language: "Idioma",
    theme: "Tema",
    followDevice: "Igual ao do aparelho",
    lightTheme: "Claro",
    darkTheme: "Escuro",
    files: "Arquivos",
    storageUsed: "{{size}} em arquivos baixados",
    nothingToClear: "Não há arquivos baixados.",
    clearStorage: "Liberar espaço",
    clearStorageTitle: "Liberar {{size}}?",
    clearStorageMessage:
      "Fotos, áudios e documentos baixados saem deste aparelho e podem ser baixados de novo. O que você ainda não enviou continua salvo.",
    clearStorageConfirm: "Liberar",
    version: "Trato {{version}}",
    signOutTitle: "Sair do Trato?",
    signOutMessage:
      "As conversas e os arquivos salvos neste aparelho serão apagados. No servidor, nada muda.",
    signOutUnsent_one: "{{count}} item ainda não foi enviado e será perdido.",
    signOutUnsent_other:
      "{{count}} itens ainda não foram enviados e serão perdidos."
  },
  en: {
    title: "Settings",
    editName: "Edit name",
    nameField: "Your name",
    roles: { agent: "Agent", manager: "Manager" },
    availability: "Availability",
    statuses: { online: "Online", away: "Away", offline: "Offline" },
    statusEffects: {
      online: "Alerts for your conversations and unassigned ones",
      away: "Alerts for your conversations only"
    },
    offlineEffects: {
      android: "No conversation alerts while the app is closed",
      ios: "Off duty. Your conversations still alert you"
    },
    notifications: "Notifications",
    toggles: {
      notify_new_message: "New message",
      notify_assignment: "Assigned to me",
      notify_follow_up_due: "Follow-up due"
    },
    permissionDenied:
      "Notifications are blocked, so you won't hear about new messages or follow-ups. Tap to turn them on.",
    noBackgroundDelivery:
      "Background delivery is not configured. On this iPhone, messages only alert you while Trato is open. Ask whoever runs Trato at your company.",
    sendTest: "Send a test notification",
    testSent: "Test sent. The notification will arrive shortly.",
    appearance: "Appearance",
    language: "Language",
    theme: "Theme",
    followDevice: "Same as the device",
    lightTheme: "Light",
    darkTheme: "Dark",
    files: "Files",
    storageUsed: "{{size}} of downloaded files",
    nothingToClear: "There are no downloaded files.",
    clearStorage: "Free up space",
    clearStorageTitle: "Free up {{size}}?",
    clearStorageMessage:
      "Downloaded photos, audio and documents are removed from this phone and can be downloaded again. What you haven't sent yet stays saved.",
    clearStorageConfirm: "Free up",
    version: "Trato {{version}}",
    signOutTitle: "Sign out of Trato?",
    signOutMessage:
      "Conversations and files saved on this phone will be erased. Nothing changes on the server.",
    signOutUnsent_one: "{{count}} item hasn't been sent and will be lost.",
    signOutUnsent_other: "{{count}} items haven't been sent and will be lost."
  }
});
