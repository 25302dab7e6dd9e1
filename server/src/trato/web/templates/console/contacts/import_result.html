{% extends "console/contacts/layout.html" %}
{% set is_running = contact_import.status == "running" %}
{% block title %}{{ {"running": "Importando…", "finished": "Importação concluída", "failed": "Importação interrompida"}[contact_import.status] }}{% endblock %}
{% block head %}
{{ super() }}
{% if is_running %}<script type="module" src="/static/console/import-progress.js"></script>{% endif %}
{% endblock %}
{% block back %}{{ ui.back_link("/console/contacts/import", "Importar contatos") }}{% endblock %}
{% block subtitle %}{{ contact_import.file_name }} · {{ contact_import.row_count | format_count("linha", "linhas") }}{% endblock %}
{% block actions %}{% if not is_running %}<a class="button" href="/console/contacts">Ver contatos</a>{% endif %}{% endblock %}
{% block content %}
{% if is_running %}
<p id="offline-notice" class="alert" role="status" hidden>Sem conexão. A importação continua no servidor.</p>
<div id="import-progress" class="card">
  <label for="progress-bar">{{ contact_import.processed_count | format_number }} de {{ contact_import.row_count | format_count("linha", "linhas") }}</label>
  <progress id="progress-bar" value="{{ contact_import.processed_count }}" max="{{ contact_import.row_count }}"></progress>
  <p class="hint">Você pode fechar esta página: a importação continua.</p>
</div>
{% call ui.action_card("Enviou o arquivo errado?", "Os contatos já importados continuam no Trato.") %}
{{ forms.post_button(request.url.path ~ "/delete", "Parar importação", "danger", "Parar a importação?") }}
{% endcall %}
{% else %}
{% if contact_import.status == "failed" %}
<p class="alert" role="alert">Um erro no servidor parou a importação. Envie o arquivo de novo: quem já entrou não será duplicado.</p>
{% endif %}
<dl class="card properties counters">
  {% for label, count in [
    ("Novos", contact_import.created_count),
    ("Completados", contact_import.updated_count),
    ("Já existiam", contact_import.unchanged_count),
    ("Recusados", contact_import.rejected_count),
  ] %}
  <div><dt>{{ label }}</dt><dd>{{ count | format_number }}</dd></div>
  {% endfor %}
</dl>
{% if rejected_rows or warning_rows %}
{% call ui.action_card("Corrija as linhas recusadas" if rejected_rows else "Alguns telefones ou e-mails ficaram de fora",
  "O relatório traz cada linha inteira, com o motivo. " ~ ("Corrija nele mesmo e importe-o. " if rejected_rows) ~ "Ele fica aqui por " ~ retention_days ~ " dias.") %}
<a class="button outline" href="{{ request.url.path }}/report">{{ ui.icon("download") }}Baixar relatório</a>
{% endcall %}
{% for heading, rows, row_count in [
  ("Linhas recusadas", rejected_rows, contact_import.rejected_count),
  ("Importadas com um só telefone e e-mail", warning_rows, contact_import.warning_count),
] %}
{% call(row) ui.titled_list(heading ~ (" · " ~ rows | length ~ " de " ~ row_count | format_number if row_count > rows | length), rows) %}
{{ ui.row("Linha " ~ row.number, row.message) }}
{% endcall %}
{% endfor %}
{% endif %}
{% endif %}
{% endblock %}
