{% extends "console/layout.html" %}
{% block title %}{{ channel.display_name }}{% endblock %}
{% block back %}{{ ui.back_link("/console/channels", "Canais") }}{% endblock %}
{% block subtitle %}{{ labels.channel_types[channel.type] }} · ID {{ channel.external_id }}{% endblock %}
{% block actions %}<a class="button outline" href="{{ request.url.path }}/edit">Editar canal</a>{% endblock %}
{% block content %}
{% set step_labels = {
  "token": "Token de acesso",
  "app_secret": "Chave secreta do app",
  "access": "Acesso à conta",
  "subscription": "Inscrição do app",
  "webhook": "Endereço do webhook",
} %}
{% set passed_count = steps.index(failure.step) if failure else steps | length %}
<section class="card">
  <h2>{{ "Falha em: " ~ step_labels[failure.step] if failure else "Tudo certo com a conexão" }}</h2>
  <p class="secondary">
    {{ "Último webhook recebido: " ~ last_webhook_at | format_datetime(timezone) if last_webhook_at else "Nenhum webhook recebido" }}.
  </p>
  <ol class="steps">
    {% for step in steps %}
    {% if loop.index0 < passed_count %}
    {{ ui.row(step_labels[step], "Verificado", leading=ui.tile("check")) }}
    {% elif loop.index0 == passed_count %}
    {{ ui.row(step_labels[step], failure_message, leading=ui.tile("alert", "danger")) }}
    {% else %}
    {{ ui.row(step_labels[step], "Depende da etapa anterior", leading=ui.tile("minus", "neutral")) }}
    {% endif %}
    {% endfor %}
  </ol>
  <div class="actions">
    {% if failure.fault == "not_subscribed" %}
    {{ forms.post_button(request.url.path ~ "/subscribe", "Inscrever o app", "") }}
    {% elif failure and failure.fault not in ("provider_unavailable", "webhook_not_configured") %}
    <a class="button" href="{{ request.url.path }}/edit">Trocar credenciais</a>
    {% endif %}
    <a class="button outline" href="{{ request.url.path }}">Verificar de novo</a>
  </div>
</section>
<section class="card">
  <h2>Webhook</h2>
  <p class="secondary">No seu app da Meta, abra Webhooks › {{ labels.channel_types[channel.type] }} e informe:</p>
  {{ ui.copy_field("URL de callback", webhook_url) }}
  {{ ui.copy_field("Token de verificação", verify_token) }}
  <p class="label">Campos para assinar</p>
  <div class="chips">{% for name in webhook_fields %}{{ ui.badge(name) }}{% endfor %}</div>
</section>
{% include "console/channels/disconnection.html" %}
{% endblock %}
