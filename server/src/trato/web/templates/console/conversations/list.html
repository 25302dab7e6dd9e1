{% extends "console/live_layout.html" %}
{% block title %}Conversas{% endblock %}
{% block subtitle %}Acompanhe o atendimento ao vivo. Para responder, use o aplicativo.{% endblock %}
{% block live_content %}
<nav class="chips scrolling filters" aria-label="Filtros">
  {% for query, label in [
    ("", "Em aberto"), ("filter=unanswered", "Sem resposta"), ("filter=unassigned", "Sem responsável"), ("status=closed", "Resolvidas"),
  ] %}
  <a class="button chip" href="?{{ query }}"{% if query == request.url.remove_query_params("cursor").query %} aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% if page.items %}
<ul id="conversations" class="list">
  {% for conversation in page.items %}
  <li id="conversation-{{ conversation.id }}">
    <a class="row" href="/console/conversations/{{ conversation.id }}">
      {{ ui.avatar(conversation.contact.name) }}
      <span class="row-text conversation-summary">
        <strong>{{ conversation.contact.name }}</strong>
        <time>{{ conversation.last_message_at | format_short_datetime(timezone) }}</time>
        <small>{{ conversation.snippet or labels.message_kinds.get(conversation.last_message_kind, "Sem mensagens") }}</small>
        <small class="assignment">
          {{ ui.icon(conversation.channel_type) }}
          {{ labels.channel_types[conversation.channel_type] }} · {{ user_names.get(conversation.assignee_id, "Sem responsável") }}
        </small>
      </span>
    </a>
  </li>
  {% endfor %}
</ul>
{{ ui.next_page_link(request, page, "Ver mais conversas") }}
{% else %}
{{ ui.empty_state("chat", "Nenhuma conversa aqui", "Quando um cliente escrever por um canal conectado, a conversa aparece na hora.") }}
{% endif %}
{% endblock %}
