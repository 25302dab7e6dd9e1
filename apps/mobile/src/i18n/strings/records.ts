import { defineStrings } from "../defineStrings";

export const records = defineStrings({
  "pt-BR": {
    types: { lead: "Lead", company: "Empresa", contact: "Contato" },
    fields: {
      name: "Nome",
      phone: "Telefone",
      email: "E-mail",
      tax_id: "CNPJ",
      tags: "Etiquetas"
    },
    placeholders: {
      name: "",
      phone: "DDD e número",
      email: "nome@empresa.com.br",
      tax_id: "00.000.000/0000-00",
      tags: "Separe por vírgula: vip, atacado"
    },
    validation: {
      nameRequired: "Informe o nome.",
      tooLong: "Use no máximo {{maxLength}} caracteres.",
      phone: "Telefone inválido. Informe o DDD, como em (11) 98765-4321.",
      email: "E-mail inválido. Use o formato nome@empresa.com.br.",
      cnpj: "CNPJ inválido. Confira os 14 caracteres.",
      tags: "Use até {{maxCount}} etiquetas, com até {{maxLength}} caracteres cada."
    },
    company: {
      create: "Nova empresa",
      edit: "Editar empresa",
      search: "Buscar empresa",
      none: "Sem empresa",
      notCached: "Empresa atual",
      notFound: "Nenhuma empresa encontrada."
    }
  },
  en: {
    types: { lead: "Lead", company: "Company", contact: "Contact" },
    fields: {
      name: "Name",
      phone: "Phone",
      email: "E-mail",
      tax_id: "CNPJ",
      tags: "Tags"
    },
    placeholders: {
      name: "",
      phone: "Area code and number",
      email: "name@company.com",
      tax_id: "00.000.000/0000-00",
      tags: "Separate with commas: vip, retail"
    },
    validation: {
      nameRequired: "Enter a name.",
      tooLong: "Use at most {{maxLength}} characters.",
      phone: "Invalid phone. Include the area code, as in (11) 98765-4321.",
      email: "Invalid e-mail. Use the format name@company.com.",
      cnpj: "Invalid CNPJ. Check its 14 characters.",
      tags: "Use up to {{maxCount}} tags of up to {{maxLength}} characters each."
    },
    company: {
      create: "New company",
      edit: "Edit company",
      search: "Search companies",
      none: "No company",
      notCached: "Current company",
      notFound: "No companies found."
    }
  }
});
