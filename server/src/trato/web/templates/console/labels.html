{% set roles = {"agent": "Atendente", "manager": "Gerente"} %}
{% set role_options = [
  ("agent", roles.agent, "Atende as próprias conversas e as que estão sem responsável."),
  ("manager", roles.manager, "Vê todas as conversas, os indicadores da equipe e este painel."),
] %}
{% set channel_types = {
  "whatsapp": "WhatsApp", "instagram": "Instagram", "messenger": "Messenger", "webchat": "Chat do site",
} %}
{% set stage_kinds = {"open": "Em andamento", "won": "Venda ganha", "lost": "Venda perdida"} %}
{% set variables = {
  "contact.first_name": "Primeiro nome do cliente",
  "contact.name": "Nome completo do cliente",
  "company.name": "Empresa do cliente",
  "agent.name": "Nome do atendente",
  "organization.name": "Nome da sua empresa",
} %}
{% set message_kinds = {
  "image": "Foto",
  "audio": "Áudio",
  "video": "Vídeo",
  "file": "Arquivo",
  "template": "Modelo",
  "sticker": "Figurinha",
  "location": "Localização",
  "contact_card": "Contato",
  "order": "Pedido",
  "link": "Publicação compartilhada",
  "note": "Nota interna",
  "system": "O cliente mudou de número",
  "deleted": "Mensagem apagada",
  "unsupported": "Mensagem de tipo não suportado",
} %}
