import { defineStrings } from "../defineStrings";

export const templates = defineStrings({
  "pt-BR": {
    send: "Enviar modelo",
    hint: "Mensagem aprovada pelo WhatsApp",
    title: "Escolha um modelo",
    chooseAnother: "Escolher outro modelo",
    search: "Buscar modelo",
    empty:
      "Este número ainda não tem modelos aprovados. Peça ao gerente para criar um na Meta.",
    noMatch: "Nenhum modelo encontrado.",
    preview: "Prévia da mensagem",
    example: "Ex.: {{example}}",
    required: "Preencha este campo.",
    chooseMedia: "Escolher",
    mediaRequired: "Este modelo precisa de um anexo.",
    tooLong_one: "A mensagem passou do limite em {{count}} caractere.",
    tooLong_other: "A mensagem passou do limite em {{count}} caracteres.",
    parameters: {
      numbered: "Campo {{name}}",
      header: "{{label}} (título)",
      url_suffix: "Final do link “{{button}}”",
      coupon_code: "Código do cupom",
      image: "Foto",
      video: "Vídeo",
      file: "Documento"
    },
    variables: {
      contact: {
        first_name: "Primeiro nome do cliente",
        name: "Nome do cliente"
      },
      company: { name: "Empresa do cliente" },
      agent: { name: "Seu nome" },
      organization: { name: "Sua empresa" }
    },
    unsupported: {
      authentication: "Indisponível: serve só para códigos de verificação.",
      location_header:
        "Indisponível: o Trato não envia modelos com localização.",
      unsupported_button:
        "Indisponível: tem um botão que o Trato não preenche.",
      unsupported_component:
        "Indisponível: usa um formato que o Trato não envia."
    }
  },
  en: {
    send: "Send template",
    hint: "A message approved by WhatsApp",
    title: "Choose a template",
    chooseAnother: "Choose another template",
    search: "Search templates",
    empty:
      "This number has no approved templates yet. Ask your manager to create one at Meta.",
    noMatch: "No template found.",
    preview: "Message preview",
    example: "E.g. {{example}}",
    required: "Fill in this field.",
    chooseMedia: "Choose",
    mediaRequired: "This template needs an attachment.",
    tooLong_one: "The message is {{count}} character over the limit.",
    tooLong_other: "The message is {{count}} characters over the limit.",
    parameters: {
      numbered: "Field {{name}}",
      header: "{{label}} (header)",
      url_suffix: "End of the “{{button}}” link",
      coupon_code: "Coupon code",
      image: "Photo",
      video: "Video",
      file: "Document"
    },
    variables: {
      contact: { first_name: "Customer's first name", name: "Customer's name" },
      company: { name: "Customer's company" },
      agent: { name: "Your name" },
      organization: { name: "Your company" }
    },
    unsupported: {
      authentication: "Unavailable: it's only for verification codes.",
      location_header:
        "Unavailable: Trato can't send templates with a location.",
      unsupported_button:
        "Unavailable: it has a button that Trato can't fill in.",
      unsupported_component:
        "Unavailable: it uses a format that Trato can't send."
    }
  }
});
