{% set details = message.details %}
{% set media_url = "/console" ~ message.media_url %}
<li id="message-{{ message.id }}" class="bubble {{ 'note' if message.kind == 'note' else message.direction }}">
  {% if message.sender_user_id %}<small class="sender">{{ user_names[message.sender_user_id] }}</small>{% endif %}
  {% if message.reply_to %}<blockquote>{{ (message.reply_to.body or labels.message_kinds[message.reply_to.kind]) | format_message }}</blockquote>{% endif %}
  {% if not message.media_url %}
  {% if message.kind != "text" %}
  <small>
    <em>{{ labels.message_kinds[message.kind] }}{{ {"pending": ": baixando…", "failed": ": não foi possível baixar", "too_large": ": grande demais"}.get(message.media_status, "") }}</em>
  </small>
  {% endif %}
  {% elif message.kind == "audio" %}
  <audio src="{{ media_url }}" controls preload="metadata"></audio>
  {% elif message.kind == "video" %}
  <video src="{{ media_url }}" controls preload="metadata"></video>
  {% elif message.media_thumbnail_url %}
  <a href="{{ media_url }}"><img src="/console{{ message.media_thumbnail_url }}" alt="{{ labels.message_kinds[message.kind] }}" /></a>
  {% else %}
  <a class="attachment" href="{{ media_url }}">
    {{ ui.tile("file") }}
    <span><strong>{{ message.media_file_name }}</strong><small>{{ message.media_size | format_file_size }}</small></span>
  </a>
  {% endif %}
  {% if details.location %}
  <p>{{ [details.location.name, details.location.address] | select | join("\n") or details.location.latitude ~ ", " ~ details.location.longitude }}</p>
  {% endif %}
  {% for card in details.contact_cards %}<p>{{ ([card.name] + card.phones) | select | join("\n") }}</p>{% endfor %}
  {% for item in details.order_items %}<p>{{ item.quantity }} × {{ item.product_id or "produto" }}</p>{% endfor %}
  {% if message.body %}<p>{{ message.body | format_message }}</p>{% endif %}
  <footer>
    {{ message.customer_reaction or "" }}{{ message.business_reaction or "" }}
    {{ "editada ·" if message.edited_at }}
    {{ message.created_at | format_datetime(timezone) }}
    {% if message.status == "failed" %}
    {{ ui.badge("Não enviada", "danger") }}
    {% elif message.direction == "out" and message.kind != "note" %}
    · {{ {"queued": "na fila", "sent": "enviada", "delivered": "entregue", "read": "lida"}[message.status] }}
    {% endif %}
  </footer>
</li>
