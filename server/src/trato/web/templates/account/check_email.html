{% extends "base.html" %}
{% block title %}Confira o seu e-mail{% endblock %}
{% block content %}
<h1>Confira o seu e-mail</h1>
<p class="secondary">Se <strong>{{ email }}</strong> tiver uma conta no Trato, o link chega em instantes e vale por 1 hora.</p>
<p class="secondary">Não chegou? Olhe também a caixa de spam.</p>
<a class="button outline" href="/account/forgot-password">Pedir outro link</a>
{% endblock %}
