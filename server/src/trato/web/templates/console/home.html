{% extends "console/layout.html" %}
{% block title %}Início{% endblock %}
{% block subtitle %}Aqui você configura a empresa. O atendimento acontece no aplicativo.{% endblock %}
