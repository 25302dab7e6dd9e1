{% extends "base.html" %}
{% block title %}Esqueci minha senha{% endblock %}
{% block content %}
<h1>Peça um link a um gerente</h1>
<p class="secondary">No painel do Trato, em <strong>Equipe</strong>, um gerente gera um link para você criar uma nova senha.</p>
<p class="secondary">Se só você é gerente, peça o link a quem administra o servidor.</p>
{% endblock %}
