{% extends "console/live_layout.html" %}
{% block title %}{{ conversation.contact.name }}{% endblock %}
{% block back %}{{ ui.back_link("/console/conversations", "Conversas") }}{% endblock %}
{% block live_content %}
<div class="chips thread-state">
  {{ ui.badge(labels.channel_types[conversation.channel_type], "success") }}
  {{ ui.badge({"open": "Aberta", "pending": "Aguardando o cliente", "closed": "Resolvida"}[conversation.status]) }}
  {{ ui.badge(user_names.get(conversation.assignee_id, "Sem responsável")) }}
</div>
<div id="thread" class="card wallpaper" role="log" aria-label="Mensagens" tabindex="0">
  <ol id="messages">
    {% for message in page.items | reverse %}{% include "console/conversations/message.html" %}{% endfor %}
  </ol>
  {{ ui.next_page_link(request, page, "Ver mensagens anteriores") }}
</div>
{% if "cursor" in request.query_params %}
<a class="button outline next-page" href="{{ request.url.path }}">Voltar às mais recentes</a>
{% else %}
<p class="hint">Somente leitura. Para responder, use o aplicativo.</p>
{% endif %}
{% endblock %}
