{% extends "console/contacts/layout.html" %}
{% block title %}Lendo a planilha…{% endblock %}
{% block head %}
{{ super() }}
<script type="module" src="/static/console/import-progress.js"></script>
{% endblock %}
{% block back %}{{ ui.back_link("/console/contacts/import", "Importar contatos") }}{% endblock %}
{% block subtitle %}{{ contact_import.file_name }}{% endblock %}
{% block content %}
<p id="offline-notice" class="alert" role="status" hidden>Sem conexão. A leitura continua no servidor.</p>
<div id="import-progress" class="card">
  <label for="progress-bar">{{ contact_import.row_count | format_count("linha lida", "linhas lidas") if contact_import.row_count else "Abrindo o arquivo" }}</label>
  <progress id="progress-bar"></progress>
  <p class="hint">Nada é importado antes de você conferir as colunas.</p>
</div>
{% call ui.action_card("Enviou o arquivo errado?", "Descarte-o e envie outro.") %}
{{ forms.post_button(request.url.path ~ "/delete", "Descartar", "danger") }}
{% endcall %}
{% endblock %}
