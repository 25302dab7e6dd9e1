{% extends "console/layout.html" %}
{% block title %}{{ pipeline.name }}{% endblock %}
{% block back %}{{ ui.back_link("/console/pipelines", "Funis") }}{% endblock %}
{% block subtitle %}Um cartão novo entra na primeira etapa em andamento.{% endblock %}
{% block actions %}{{ ui.add_button(request.url.path ~ "/stages/new", "Nova etapa") }}{% endblock %}
{% block content %}
<ol class="list">
  {% for stage in pipeline.stages %}
  {% set stage_path = request.url.path ~ "/stages/" ~ stage.id %}
  <li class="stage {{ stage.kind }}">
    <a class="row" href="{{ stage_path }}">
      <span class="row-text">
        <strong>{{ stage.name }}</strong>
        <small>
          {{ card_counts[stage.id] | format_count("cartão", "cartões") }}
          {{ "· " ~ labels.stage_kinds[stage.kind] if stage.kind != "open" }}
        </small>
      </span>
      {{ ui.icon("chevron-right") }}
    </a>
    {% call forms.post_form(stage_path ~ "/position") %}
    <button class="icon-button" name="index" value="{{ loop.index0 - 1 }}" aria-label="Subir {{ stage.name }}"{{ " disabled" if loop.first }}>{{ ui.icon("arrow-up") }}</button>
    <button class="icon-button" name="index" value="{{ loop.index0 + 1 }}" aria-label="Descer {{ stage.name }}"{{ " disabled" if loop.last }}>{{ ui.icon("arrow-down") }}</button>
    {% endcall %}
  </li>
  {% endfor %}
</ol>
{% call forms.post_form(class="card") %}
{{ forms.input("name", "Nome do funil", maxlength=120) }}
{{ forms.submit("Salvar nome", class="outline") }}
{% endcall %}
{% call ui.action_card("Excluir funil", "Só é possível excluir um funil sem cartões.") %}
{{ forms.post_button(request.url.path ~ "/delete", "Excluir", "danger", "Excluir este funil e as etapas dele?",
  disabled="" if card_counts.values() | sum else none) }}
{% endcall %}
{% endblock %}
