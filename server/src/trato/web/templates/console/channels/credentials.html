{% set token_hints = {
  "whatsapp": "Um token permanente de usuário do sistema, com as permissões whatsapp_business_messaging e whatsapp_business_management.",
  "messenger": "O token da Página, com as permissões pages_messaging e pages_manage_metadata.",
  "instagram": "O token da Página vinculada à conta do Instagram, com as permissões instagram_basic, instagram_manage_messages e pages_manage_metadata.",
} %}
{{ forms.secret_input("access_token", "Token de acesso", token_hints[channel_type]) }}
{{ forms.secret_input("app_secret", "Chave secreta do app", "Em Configurações do app › Básico.") }}
