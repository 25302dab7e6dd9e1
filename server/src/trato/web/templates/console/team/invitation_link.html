{% extends "console/layout.html" %}
{% block title %}Convite criado{% endblock %}
{% block back %}{{ ui.back_link("/console/team", "Equipe") }}{% endblock %}
{% block subtitle %}Envie este link somente para <strong>{{ email }}</strong>.{% endblock %}
{% block content %}
{% if has_mail_failed %}
<p class="alert warning" role="alert">Não foi possível enviar o e-mail. Avise quem administra o servidor.</p>
{% endif %}
<div class="card">
  {{ ui.copy_field("Link do convite", link) }}
  <p class="hint">Vale por 7 dias, funciona uma vez e não será mostrado de novo.</p>
</div>
{% endblock %}
