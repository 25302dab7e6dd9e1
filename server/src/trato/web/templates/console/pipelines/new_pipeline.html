{% extends "console/layout.html" %}
{% block title %}Novo funil{% endblock %}
{% block back %}{{ ui.back_link("/console/pipelines", "Funis") }}{% endblock %}
{% block subtitle %}Ele começa com as etapas mais comuns, que você ajusta em seguida.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("name", "Nome do funil", maxlength=120) }}
{{ forms.submit("Criar funil", "/console/pipelines") }}
{% endcall %}
{% endblock %}
