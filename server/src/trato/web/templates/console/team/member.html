{% extends "console/layout.html" %}
{% block title %}{{ member.name }}{% endblock %}
{% block back %}{{ ui.back_link("/console/team", "Equipe") }}{% endblock %}
{% block subtitle %}{{ member.email }}{% endblock %}
{% block content %}
{% if member.is_active %}
{% call forms.post_form(class="card") %}
{{ forms.radio_group("role", "Função", labels.role_options) }}
{% if member.id == profile.user.id %}<p class="hint">Se passar a atendente, você perde o acesso a este painel.</p>{% endif %}
{{ forms.submit("Salvar") }}
{% endcall %}
{% if not sends_mail %}
{% call ui.action_card("Senha", "Gere um link para trocar uma senha esquecida.") %}
{{ forms.post_button(request.url.path ~ "/reset-link", "Gerar link de nova senha") }}
{% endcall %}
{% endif %}
{% if member.id != profile.user.id %}
{% call ui.action_card("Saiu da empresa?", "Desative o acesso e passe o trabalho para outra pessoa. O histórico fica guardado.") %}
<a class="button danger" href="{{ request.url.path }}/deactivate">Desativar acesso</a>
{% endcall %}
{% endif %}
{% else %}
{% call ui.action_card("Acesso desativado", "Com um novo convite, a pessoa volta como " ~ labels.roles[member.role] | lower ~ " e mantém o histórico.") %}
{% include "console/team/invite_again.html" %}
{% endcall %}
{% endif %}
{% endblock %}
