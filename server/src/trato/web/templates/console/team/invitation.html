{% extends "console/layout.html" %}
{% block title %}Convite {{ "expirado" if invitation.is_expired else "pendente" }}{% endblock %}
{% block back %}{{ ui.back_link("/console/team", "Equipe") }}{% endblock %}
{% block subtitle %}{{ invitation.email }}{% endblock %}
{% block content %}
<div class="card">
  <h2>{{ labels.roles[invitation.role] }}</h2>
  <p class="secondary">Validade: {{ invitation.expires_at | format_datetime(timezone) }}</p>
  <p class="hint">Convidar de novo gera outro link e invalida o anterior.</p>
  <div class="actions">
    {% include "console/team/invite_again.html" %}
    {{ forms.post_button(request.url.path ~ "/cancel", "Cancelar convite", "danger") }}
  </div>
</div>
{% endblock %}
