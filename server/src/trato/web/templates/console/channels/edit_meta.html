{% extends "console/layout.html" %}
{% block title %}Editar canal{% endblock %}
{% block back %}{{ ui.back_link("/console/channels/meta/" ~ channel.id, channel.display_name) }}{% endblock %}
{% block subtitle %}O token e a chave secreta ficam criptografados e nunca são mostrados.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("display_name", "Nome do canal", maxlength=120) }}
{{ forms.secret_input("access_token", "Novo token de acesso", "Deixe em branco para manter o atual.", false) }}
{{ forms.secret_input("app_secret", "Nova chave secreta do app", "Deixe em branco para manter a atual.", false) }}
{% if channel.type != "whatsapp" %}
{{ forms.checkbox("has_human_agent_approval", "Responder por até 7 dias", "Marque só se a Meta aprovou o recurso Human Agent para o seu app. Sem ele, o prazo é de 24 horas.") }}
{% endif %}
{{ forms.submit("Salvar", "/console/channels/meta/" ~ channel.id) }}
{% endcall %}
{% endblock %}
