{% extends "base.html" %}
{% block title %}Link inválido{% endblock %}
{% block content %}
<h1>Este link de acesso não é válido</h1>
<p class="secondary">Volte ao aplicativo Trato e toque em Entrar de novo.</p>
<p class="secondary" lang="en"><small>{{ detail }}</small></p>
{% endblock %}
