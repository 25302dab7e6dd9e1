{% extends "console/layout.html" %}
{% block title %}Link de nova senha{% endblock %}
{% block back %}{{ ui.back_link("/console/team/" ~ member.id, member.name) }}{% endblock %}
{% block subtitle %}Quem abrir o link escolhe a senha. Envie somente para <strong>{{ member.name }}</strong>.{% endblock %}
{% block content %}
<div class="card">
  {{ ui.copy_field("Link", link) }}
  <p class="hint">Vale por 1 hora e funciona uma vez.</p>
</div>
{% endblock %}
