{% extends "base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="secondary">Abra o aplicativo Trato no celular, toque em Entrar e use o e-mail <strong>{{ user.email }}</strong>.</p>
{% if user.role == "manager" %}<a class="button" href="/console">Entrar no painel</a>{% endif %}
{% endblock %}
