{% extends "console/layout.html" %}
{% block title %}Equipe{% endblock %}
{% block subtitle %}Quem pode entrar no Trato da sua empresa.{% endblock %}
{% block actions %}{{ ui.add_button("/console/team/invitations/new", "Convidar") }}{% endblock %}
{% block content %}
{% for role, heading in [("manager", "Gerentes"), ("agent", "Atendentes")] %}
{% call(user) ui.titled_list(heading, users | selectattr("is_active") | selectattr("role", "eq", role) | list) %}
{{ ui.row(user.name ~ (" (você)" if user.id == profile.user.id), user.email, "/console/team/" ~ user.id, ui.avatar(user.name)) }}
{% endcall %}
{% endfor %}
{% call(invitation) ui.titled_list("Convites pendentes", invitations) %}
{{ ui.row(invitation.email, labels.roles[invitation.role], "/console/team/invitations/" ~ invitation.id,
  ui.tile("mail", "neutral"), ui.badge("Expirado", "warning") if invitation.is_expired) }}
{% endcall %}
{% call(user) ui.titled_list("Sem acesso", users | rejectattr("is_active") | list) %}
{{ ui.row(user.name, user.email, "/console/team/" ~ user.id, ui.tile("lock", "neutral")) }}
{% endcall %}
{% endblock %}
