{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Nova senha{% endblock %}
{% block content %}
<h1>Crie uma nova senha</h1>
<p class="secondary">Depois disso, entre de novo em cada aparelho.</p>
{% call forms.post_form() %}
{% include "account/credentials.html" %}
<button>Salvar senha</button>
{% endcall %}
{% endblock %}
