{% extends "console/contacts/layout.html" %}
{% from "console/contacts/formatting.html" import format_phone_and_email %}
{% set field_options = [
  ("ignored", "Não importar"),
  ("name", "Nome"),
  ("first_name", "Primeiro nome"),
  ("middle_name", "Nome do meio"),
  ("last_name", "Sobrenome"),
  ("phone", "Telefone"),
  ("area_code", "DDD"),
  ("email", "E-mail"),
  ("company", "Empresa"),
  ("tags", "Etiquetas"),
] %}
{% block title %}Confira as colunas{% endblock %}
{% block back %}{{ ui.back_link("/console/contacts/import", "Importar contatos") }}{% endblock %}
{% block subtitle %}{{ contact_import.file_name }} · {{ contact_import.row_count | format_count("linha", "linhas") }}{% endblock %}
{% block content %}
{% if contact_import.sheet_name %}
<p class="alert warning">Só a aba “{{ contact_import.sheet_name }}” será importada. Para importar outra, salve-a em um arquivo separado.</p>
{% endif %}
{% call forms.post_form(request.url.path) %}
<div class="card column-mapping">
  {% for index, samples in preview.column_samples.items() %}
  {{ forms.select("column-" ~ index, contact_import.column_titles[index] | truncate(60), field_options,
    hint=samples | map("truncate", 60) | join(" · ") or "Vazia nas primeiras linhas") }}
  {% endfor %}
</div>
<div id="preview" class="preview-header">
  <h2>Como vai ficar</h2>
  <button class="outline" name="action" value="preview">Atualizar prévia</button>
</div>
<ul class="list" aria-label="Prévia">
  {% for row in preview.rows %}
  {% if row.draft %}
  {{ ui.row(row.draft.name, [format_phone_and_email(row.draft), row.draft.company_name, row.draft.tags | join(", ")] | select | join(" · "),
    leading=ui.avatar(row.draft.name)) }}
  {% else %}
  {{ ui.row("A linha " ~ row.number ~ " será recusada", row.message, leading=ui.tile("alert", "warning")) }}
  {% endif %}
  {% endfor %}
</ul>
<p class="hint">Cada contato guarda um telefone e um e-mail. Se a linha tiver vários, ficam o primeiro celular e o primeiro e-mail, e ela aparece no relatório.</p>
<p class="hint">Os acentos estão errados? Descarte, salve a planilha como .xlsx ou “CSV UTF-8” e envie de novo.</p>
<div class="actions">
  <button>Importar {{ contact_import.row_count | format_count("linha", "linhas") }}</button>
  <button class="outline" formaction="{{ request.url.path }}/delete">Descartar</button>
</div>
{% endcall %}
{% endblock %}
