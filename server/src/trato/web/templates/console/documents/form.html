{% extends "console/layout.html" %}
{% block title %}Editar documento{% endblock %}
{% block back %}{{ ui.back_link("/console/documents", "Documentos") }}{% endblock %}
{% block subtitle %}{{ document.size | format_file_size }} · {{ document.created_at | format_datetime(timezone) }}{% endblock %}
{% block actions %}<a class="button outline" href="/console{{ document.blob_url }}" download>{{ ui.icon("download") }}Baixar</a>{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.hidden("version") }}
{{ forms.input("name", "Nome", hint="O cliente vê este nome ao receber o arquivo.") }}
{{ forms.input("folder", "Pasta", maxlength=80) }}
{{ forms.submit("Salvar", "/console/documents") }}
{% endcall %}
{% call ui.action_card("Excluir documento", "As conversas em que ele já foi enviado mantêm o arquivo.") %}
{{ forms.post_button(request.url.path ~ "/delete", "Excluir", "danger", "Excluir este documento?") }}
{% endcall %}
{% endblock %}
