{% extends "console/layout.html" %}
{% block title %}Respostas rápidas{% endblock %}
{% block subtitle %}Na conversa, basta digitar / para escolher uma.{% endblock %}
{% block actions %}{{ ui.add_button("/console/quick-replies/new", "Nova resposta") }}{% endblock %}
{% block content %}
{% if page.items %}
<ul class="list">
  {% for reply in page.items %}
  {% set preview = namespace(text=reply.body) %}
  {% for variable, label in labels.variables.items() %}
  {% set preview.text = preview.text | replace("{" ~ variable ~ "}", "[" ~ label ~ "]") %}
  {% endfor %}
  {{ ui.row(reply.title, preview.text | format_message, "/console/quick-replies/" ~ reply.id, trailing=ui.badge("/" ~ reply.shortcut, "success")) }}
  {% endfor %}
</ul>
{{ ui.next_page_link(request, page, "Ver mais respostas") }}
{% else %}
{{ ui.empty_state("bolt", "Nenhuma resposta rápida", "Escreva uma vez o que a equipe responde todo dia, como o horário ou a chave Pix.") }}
{% endif %}
{% endblock %}
