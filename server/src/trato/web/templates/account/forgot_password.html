{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Esqueci minha senha{% endblock %}
{% block content %}
<h1>Esqueceu a senha?</h1>
<p class="secondary">Informe o seu e-mail para receber um link e criar outra.</p>
{{ forms.form_error() }}
{% call forms.post_form() %}
{{ forms.input("email", "E-mail", "email", autocomplete="username", autocapitalize="none", autofocus="") }}
<button>Enviar link</button>
{% endcall %}
{% endblock %}
