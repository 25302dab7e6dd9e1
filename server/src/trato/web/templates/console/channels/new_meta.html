{% extends "console/layout.html" %}
{% block title %}Conectar {{ labels.channel_types[channel_type] }}{% endblock %}
{% block back %}{{ ui.back_link("/console/channels", "Canais") }}{% endblock %}
{% block subtitle %}Copie os dados do seu app em developers.facebook.com. O Trato confere tudo com a Meta antes de salvar.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("display_name", "Nome do canal", hint="Como a equipe vê este canal no aplicativo.", maxlength=120) }}
{% if channel_type == "whatsapp" %}
{{ forms.input("phone_number_id", "ID do número de telefone", hint="Em WhatsApp › Configuração da API. Não é o número em si.", inputmode="numeric", autocomplete="off") }}
{{ forms.input("business_account_id", "ID da conta do WhatsApp Business", inputmode="numeric", autocomplete="off") }}
{% endif %}
{% include "console/channels/credentials.html" %}
{{ forms.submit("Conectar", "/console/channels") }}
{% endcall %}
{% endblock %}
