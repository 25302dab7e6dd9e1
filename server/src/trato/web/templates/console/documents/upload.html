{% extends "console/layout.html" %}
{% block title %}Enviar documento{% endblock %}
{% block back %}{{ ui.back_link("/console/documents", "Documentos") }}{% endblock %}
{% block content %}
{% call forms.post_form(class="card", enctype="multipart/form-data") %}
{{ forms.hidden("id") }}
{{ forms.input("file", "Arquivo", "file", hint="Qualquer tipo, até " ~ max_size | format_file_size ~ ".", **{"data-max-size": max_size}) }}
{{ forms.input("name", "Nome (opcional)", hint="Em branco, vale o nome do arquivo. O cliente vê este nome.", required=false) }}
{{ forms.input("folder", "Pasta", maxlength=80) }}
{{ forms.submit("Enviar", "/console/documents") }}
{% endcall %}
{% endblock %}
