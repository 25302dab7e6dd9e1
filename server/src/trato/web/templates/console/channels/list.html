{% extends "console/layout.html" %}
{% block title %}Canais{% endblock %}
{% block subtitle %}Por onde os clientes falam com a sua empresa. Tudo chega na mesma caixa de entrada.{% endblock %}
{% block content %}
{% for heading, channels, tone in [("Conectados", connected_channels, ""), ("Desconectados", disconnected_channels, "warning")] %}
{% call(channel) ui.titled_list(heading, channels) %}
{% set type_label = labels.channel_types[channel.type] %}
{{ ui.row(channel.display_name, type_label if type_label not in channel.display_name,
  "/console/channels/%s/%s" | format("webchat" if channel.type == "webchat" else "meta", channel.id), ui.tile(channel.type, tone)) }}
{% endcall %}
{% endfor %}
<h2 class="section-title">Conectar um canal</h2>
<ul class="list">
  {% for channel_type, description, path in [
    ("whatsapp", "Um número na API oficial do WhatsApp", "meta/new/whatsapp"),
    ("instagram", "O Direct de uma conta profissional", "meta/new/instagram"),
    ("messenger", "As mensagens de uma Página do Facebook", "meta/new/messenger"),
    ("webchat", "Um botão de conversa no seu site", "webchat/new"),
  ] %}
  {% if channel_type in available_types %}
  {{ ui.row(labels.channel_types[channel_type], description, "/console/channels/" ~ path, ui.tile(channel_type, "neutral")) }}
  {% else %}
  {{ ui.row(labels.channel_types[channel_type], "Fora do seu plano", none, ui.tile(channel_type, "neutral"), ui.icon("lock")) }}
  {% endif %}
  {% endfor %}
</ul>
{% endblock %}
