{% extends "console/layout.html" %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/console/contacts.css" />
{% endblock %}
{% block back %}{{ ui.back_link("/console/contacts", "Contatos") }}{% endblock %}
