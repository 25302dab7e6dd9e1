import { defineStrings } from "../defineStrings";

export const media = defineStrings({
  "pt-BR": {
    decimalSeparator: ",",
    file: "Arquivo",
    audio: "Áudio",
    video: "Vídeo ({{duration}})",
    sticker: "Figurinha",
    openPhoto: "Abrir foto",
    download: "Baixar",
    downloading: "Baixando…",
    uploading: "Enviando…",
    cancelDownload: "Cancelar download",
    cancelUpload: "Cancelar envio",
    cancelUploadTitle: "Descartar este envio?",
    cancelUploadMessage: "O arquivo e a legenda não serão enviados.",
    downloadFailed: "Não baixou. Toque para tentar de novo.",
    largeDownloadTitle: "Baixar arquivo grande?",
    largeDownloadMessage:
      "Este arquivo tem {{size}} e pode gastar boa parte dos seus dados móveis.",
    share: "Compartilhar",
    save: "Salvar no aparelho",
    saved: "Arquivo salvo.",
    openExternally: "Abrir em outro app",
    previewFailed:
      "Não foi possível mostrar este arquivo. Ele pode ter senha ou estar danificado.",
    playAudio: "Ouvir áudio",
    pauseAudio: "Pausar áudio",
    playbackRate: "Velocidade: {{rate}}",
    playbackFailed: "Não foi possível tocar este áudio aqui.",
    audioPosition: "Posição do áudio",
    audioPositionValue: "{{position}} de {{duration}}",
    serverStatus: {
      pending: "Recebendo arquivo…",
      failed: "Este arquivo não chegou. Peça ao cliente para enviar de novo.",
      too_large:
        "Este arquivo é grande demais. Peça ao cliente uma versão menor."
    },
    attachTitle: "Enviar anexo",
    camera: "Tirar foto",
    photos: "Fotos e vídeos",
    files: "Arquivos do aparelho",
    library: "Documentos da empresa",
    removeAttachment: "Remover {{fileName}}",
    cameraHint:
      "A câmera ficou sem imagem? Toque para liberar o acesso nos Ajustes do iPhone.",
    tooManyFiles_one: "Escolha só um arquivo.",
    tooManyFiles_other: "Escolha até {{count}} arquivos por vez.",
    pickerFailed: "Não foi possível abrir o que você escolheu. Tente de novo.",
    refusals: {
      unsupported:
        "Este canal não aceita o formato de “{{fileName}}”. Envie como PDF, JPG ou MP4.",
      tooLarge:
        "“{{fileName}}” tem {{size}}. O limite deste canal para esse tipo de arquivo é {{maxSize}}.",
      empty: "“{{fileName}}” está vazio.",
      unreadable:
        "Não foi possível copiar “{{fileName}}”. Veja se há espaço livre no aparelho."
    }
  },
  en: {
    decimalSeparator: ".",
    file: "File",
    audio: "Audio",
    video: "Video ({{duration}})",
    sticker: "Sticker",
    openPhoto: "Open photo",
    download: "Download",
    downloading: "Downloading…",
    uploading: "Sending…",
    cancelDownload: "Cancel download",
    cancelUpload: "Cancel sending",
    cancelUploadTitle: "Discard this message?",
    cancelUploadMessage: "The file and its caption won't be sent.",
    downloadFailed: "Download failed. Tap to retry.",
    largeDownloadTitle: "Download a large file?",
    largeDownloadMessage:
      "This file is {{size}} and may use a lot of your mobile data.",
    share: "Share",
    save: "Save to device",
    saved: "File saved.",
    openExternally: "Open in another app",
    previewFailed:
      "Couldn't show this file. It may have a password or be damaged.",
    playAudio: "Play audio",
    pauseAudio: "Pause audio",
    playbackRate: "Speed: {{rate}}",
    playbackFailed: "Couldn't play this audio here.",
    audioPosition: "Audio position",
    audioPositionValue: "{{position}} of {{duration}}",
    serverStatus: {
      pending: "Receiving file…",
      failed: "This file didn't arrive. Ask the customer to send it again.",
      too_large: "This file is too large. Ask the customer for a smaller one."
    },
    attachTitle: "Send an attachment",
    camera: "Take a photo",
    photos: "Photos and videos",
    files: "Files on this device",
    library: "Company documents",
    removeAttachment: "Remove {{fileName}}",
    cameraHint:
      "No picture from the camera? Tap to allow access in your iPhone's Settings.",
    tooManyFiles_one: "Choose only one file.",
    tooManyFiles_other: "Choose up to {{count}} files at a time.",
    pickerFailed: "Couldn't open what you chose. Try again.",
    refusals: {
      unsupported:
        "This channel doesn't accept the format of “{{fileName}}”. Send it as PDF, JPG or MP4.",
      tooLarge:
        "“{{fileName}}” is {{size}}. This channel's limit for that type of file is {{maxSize}}.",
      empty: "“{{fileName}}” is empty.",
      unreadable:
        "Couldn't copy “{{fileName}}”. Check that the device has free space."
    }
  }
});
