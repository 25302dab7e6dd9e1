{% extends "console/layout.html" %}
{% block title %}Convidar para a equipe{% endblock %}
{% block back %}{{ ui.back_link("/console/team", "Equipe") }}{% endblock %}
{% block subtitle %}A pessoa abre o link do convite e cria a própria senha.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("email", "E-mail", "email", autocomplete="off", autocapitalize="none") }}
{{ forms.radio_group("role", "Função", labels.role_options) }}
{{ forms.submit("Convidar", "/console/team") }}
{% endcall %}
{% endblock %}
