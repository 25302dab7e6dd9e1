{% extends "console/contacts/layout.html" %}
{% set statuses = {
  "staging": ("Lendo", "file", "neutral"),
  "refused": ("Não foi lida", "alert", "danger"),
  "preview": ("Falta conferir", "file", "warning"),
  "running": ("Importando", "upload", "neutral"),
  "finished": ("Concluída", "check", ""),
  "failed": ("Interrompida", "alert", "danger"),
} %}
{% block title %}Importar contatos{% endblock %}
{% block subtitle %}Você confere as colunas antes de importar. Quem já está no Trato não é duplicado, e nada do que a equipe preencheu é substituído.{% endblock %}
{% block content %}
{% if refused_import %}
<p class="alert" role="alert">Não foi possível ler “{{ refused_import.file_name }}”. {{ refused_import.refusal_message }}</p>
{% endif %}
{% call forms.post_form("/console/contacts/import", class="card", enctype="multipart/form-data") %}
{{ forms.input("file", "Planilha", "file",
  hint="Arquivo .xlsx ou CSV, com até " ~ max_size | format_file_size ~ " e " ~ max_row_count | format_number ~ " linhas.", **{"data-max-size": max_size}) }}
{{ forms.submit("Continuar", "/console/contacts") }}
{% endcall %}
{% call(item) ui.titled_list("Importações recentes", imports) %}
{% set label, icon_name, tone = statuses[item.status] %}
{{ ui.row(item.file_name, [label, item.row_count and item.row_count | format_count("linha", "linhas"), item.created_at | format_datetime(timezone)] | select | join(" · "),
  "/console/contacts/import/" ~ item.id, ui.tile(icon_name, tone)) }}
{% endcall %}
<h2 class="section-title">Como obter o arquivo</h2>
<ul class="list">
  {{ ui.row("Excel ou Google Planilhas", "Uma pessoa por linha, com colunas como Nome, Telefone, E-mail, Empresa e Etiquetas.", leading=ui.tile("file", "neutral")) }}
  {{ ui.row("Agenda do celular", "No site do Google Contatos, escolha Exportar e o formato CSV do Google.", leading=ui.tile("users", "neutral")) }}
</ul>
{% endblock %}
