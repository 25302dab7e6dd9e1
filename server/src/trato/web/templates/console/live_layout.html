{# A page whose `live_content` block is rendered again after each event of the organization. #}
{% extends "console/layout.html" %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/console/conversations.css" />
<script type="module" src="/static/console/live.js"></script>
{% endblock %}
{% block content %}
<p id="offline-notice" class="alert" role="status" hidden>Sem conexão. Tentando de novo…</p>
<div id="live-content">{% block live_content %}{% endblock %}</div>
{% endblock %}
