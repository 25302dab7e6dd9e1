{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Convite{% endblock %}
{% block content %}
<h1>Crie a sua conta</h1>
<p class="secondary">Você recebeu um convite para a equipe de <strong>{{ organization.name }}</strong>.</p>
{{ forms.form_error() }}
{% call forms.post_form() %}
{{ forms.input("name", "Seu nome", maxlength=120, autocomplete="name") }}
{% include "account/credentials.html" %}
<button>Criar conta</button>
{% endcall %}
{% endblock %}
