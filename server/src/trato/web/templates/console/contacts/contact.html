{% extends "console/contacts/layout.html" %}
{% block title %}{{ contact.name }}{% endblock %}
{% block subtitle %}Contato desde {{ contact.created_at | format_datetime(timezone) }}{% endblock %}
{% block content %}
<dl class="card properties">
  {% for label, value in [
    ("Telefone", contact.phone and contact.phone | format_phone),
    ("E-mail", contact.email),
    ("Empresa", company and company.name),
    ("Etiquetas", contact.tags | join(", ")),
    ("Leads", leads | join(", ", "name")),
  ] %}
  <div><dt>{{ label }}</dt><dd>{{ value or "—" }}</dd></div>
  {% endfor %}
</dl>
{% call(conversation) ui.titled_list("Conversas", conversations) %}
{{ ui.row(labels.channel_types[conversation.channel_type], "Última mensagem: " ~ conversation.last_message_at | format_datetime(timezone),
  "/console/conversations/" ~ conversation.id, ui.tile(conversation.channel_type)) }}
{% endcall %}
<h2 class="section-title">Privacidade (LGPD)</h2>
{% call ui.action_card("A pessoa pediu uma cópia dos dados?", "Baixe cadastro, conversas, arquivos e leads em um .zip. As notas internas vão junto: confira antes de enviar.") %}
<a class="button outline" href="{{ request.url.path }}/archive">{{ ui.icon("download") }}Baixar dados</a>
{% endcall %}
{% call ui.action_card("A pessoa pediu a exclusão dos dados?", "Apague tudo sobre ela do servidor e do aplicativo da equipe.") %}
<a class="button danger" href="{{ request.url.path }}/erase">{{ ui.icon("trash") }}Apagar dados</a>
{% endcall %}
{% endblock %}
