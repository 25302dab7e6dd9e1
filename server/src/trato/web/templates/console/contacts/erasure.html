{% extends "console/contacts/layout.html" %}
{% from "console/contacts/formatting.html" import format_phone_and_email %}
{% set contact = personal_data.contact %}
{% set contact_path = "/console/contacts/" ~ contact.id %}
{% block title %}Apagar dados{% endblock %}
{% block back %}{{ ui.back_link(contact_path, "Contato") }}{% endblock %}
{% block subtitle %}Não dá para desfazer. Se a empresa precisa guardar algo por obrigação legal, <a href="{{ contact_path }}/archive">baixe os dados</a> antes.{% endblock %}
{% block content %}
<h2 class="section-title">O que será apagado</h2>
<ul class="list">
  {{ ui.row(contact.name, format_phone_and_email(contact), leading=ui.tile("user", "danger")) }}
  {% if personal_data.conversations %}
  {{ ui.row(personal_data.conversations | length | format_count("conversa", "conversas"), "Com mensagens, fotos, áudios e arquivos", leading=ui.tile("chat", "danger")) }}
  {% endif %}
  {% if personal_data.leads %}
  {{ ui.row(personal_data.leads | length | format_count("lead", "leads"), "Com notas, follow-ups, histórico e cartões, inclusive os de vendas ganhas", leading=ui.tile("columns", "danger")) }}
  {% endif %}
</ul>
{% call forms.post_form(class="card") %}
{{ forms.input("confirmation", "Para confirmar, digite " ~ confirmation_word, autocomplete="off", autocapitalize="characters",
  hint="Menções à pessoa em conversas de outros clientes ou em notas de empresas não são apagadas. Se ela escrever de novo, vira um novo contato.") }}
{{ forms.submit("Apagar para sempre", contact_path, "danger") }}
{% endcall %}
{% endblock %}
