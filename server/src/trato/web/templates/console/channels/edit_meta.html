{% extends "console/layout.html" %}
{% set back_path = "/console/channels/meta/" ~ channel.id if channel.is_connected else "/console/channels" %}
{% block title %}{{ "Editar canal" if channel.is_connected else "Reconectar canal" }}{% endblock %}
{% block back %}{{ ui.back_link(back_path, channel.display_name if channel.is_connected else "Canais") }}{% endblock %}
{% block subtitle %}O token e a chave secreta ficam criptografados e nunca são mostrados.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("display_name", "Nome do canal", maxlength=120) }}
{% if channel.is_connected %}
{{ forms.secret_input("access_token", "Novo token de acesso", "Deixe em branco para manter o atual.", false) }}
{{ forms.secret_input("app_secret", "Nova chave secreta do app", "Deixe em branco para manter a atual.", false) }}
{% else %}
{% with channel_type = channel.type %}{% include "console/channels/credentials.html" %}{% endwith %}
{% endif %}
{% if channel.type != "whatsapp" %}
{{ forms.checkbox("has_human_agent_approval", "Responder por até 7 dias", "Marque só se a Meta aprovou o recurso Human Agent para o seu app. Sem ele, o prazo é de 24 horas.") }}
{% endif %}
{{ forms.submit("Salvar" if channel.is_connected else "Reconectar", back_path) }}
{% endcall %}
{% endblock %}
