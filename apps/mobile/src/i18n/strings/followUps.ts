import { defineStrings } from "../defineStrings";

export const followUps = defineStrings({
  "pt-BR": {
    createTitle: "Novo follow-up",
    editTitle: "Editar follow-up",
    titleField: "O que fazer",
    defaultTitle: "Retornar contato",
    titleRequired: "Escreva o que precisa ser feito.",
    when: "Quando",
    date: "Data",
    dateInputPattern: "dd/MM/yyyy",
    invalidDate: "Use uma data como 25/03.",
    time: "Hora",
    invalidTime: "Use uma hora como 14:30.",
    presets: {
      inOneHour: "Em 1 hora",
      tomorrow: "Amanhã 9h",
      monday: "Segunda 9h",
      inOneWeek: "Em 1 semana"
    },
    pastDue: "Este horário já passou. O follow-up ficará como atrasado.",
    scheduled: "Follow-up agendado: {{time}}",
    overdue: "Atrasado",
    complete: "Concluir {{title}}",
    completed: "Follow-up concluído",
    actions: "Opções de {{title}}",
    reschedule: {
      inOneHour: "Lembrar em 1 hora",
      tomorrow: "Lembrar amanhã às 9h",
      monday: "Lembrar segunda às 9h",
      inOneWeek: "Lembrar em 1 semana"
    },
    edit: "Editar título ou data",
    delete: "Excluir follow-up",
    deleteTitle: "Excluir este follow-up?",
    deleteMessage: "“{{title}}” será excluído para toda a equipe."
  },
  en: {
    createTitle: "New follow-up",
    editTitle: "Edit follow-up",
    titleField: "What to do",
    defaultTitle: "Get back in touch",
    titleRequired: "Write what needs to be done.",
    when: "When",
    date: "Date",
    dateInputPattern: "MM/dd/yyyy",
    invalidDate: "Use a date like 03/25.",
    time: "Time",
    invalidTime: "Use a time like 14:30.",
    presets: {
      inOneHour: "In 1 hour",
      tomorrow: "Tomorrow 9:00",
      monday: "Monday 9:00",
      inOneWeek: "In 1 week"
    },
    pastDue: "This time has passed. The follow-up will be overdue.",
    scheduled: "Follow-up scheduled: {{time}}",
    overdue: "Overdue",
    complete: "Complete {{title}}",
    completed: "Follow-up completed",
    actions: "Options for {{title}}",
    reschedule: {
      inOneHour: "Remind in 1 hour",
      tomorrow: "Remind tomorrow at 9:00",
      monday: "Remind on Monday at 9:00",
      inOneWeek: "Remind in 1 week"
    },
    edit: "Edit title or date",
    delete: "Delete follow-up",
    deleteTitle: "Delete this follow-up?",
    deleteMessage: "“{{title}}” will be deleted for the whole team."
  }
});
