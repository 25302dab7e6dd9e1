{% extends "console/layout.html" %}
{% block title %}Documentos{% endblock %}
{% block subtitle %}Arquivos que a equipe consulta e envia aos clientes.{% endblock %}
{% block actions %}{{ ui.add_button("/console/documents/new", "Enviar documento") if page }}{% endblock %}
{% block content %}
{% if not page %}
{{ ui.empty_state("lock", "Recurso fora do seu plano", "Fale com quem administra o seu servidor Trato para incluí-lo.") }}
{% else %}
{% for folder, documents in page.items | groupby("folder") %}
{% call(document) ui.titled_list(folder, documents) %}
{{ ui.row(document.name, document.size | format_file_size ~ " · " ~ document.created_at | format_datetime(timezone),
  "/console/documents/" ~ document.id, ui.tile("file")) }}
{% endcall %}
{% else %}
{{ ui.empty_state("file", "Nenhum documento", "Envie catálogos, tabelas de preço e contratos para tê-los à mão no celular.") }}
{% endfor %}
{{ ui.next_page_link(request, page, "Ver mais documentos") }}
{% endif %}
{% endblock %}
