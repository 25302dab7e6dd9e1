{% extends "console/layout.html" %}
{% block title %}Funis{% endblock %}
{% block subtitle %}As etapas pelas quais passa cada venda.{% endblock %}
{% block actions %}{{ ui.add_button("/console/pipelines/new", "Novo funil") }}{% endblock %}
{% block content %}
{% if pipelines %}
<ul class="list">
  {% for pipeline in pipelines %}
  {{ ui.row(pipeline.name, pipeline.stages | join(" › ", "name"), "/console/pipelines/" ~ pipeline.id, ui.tile("columns")) }}
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("columns", "Nenhum funil", "Crie um funil para a equipe acompanhar as vendas.") }}
{% endif %}
{% endblock %}
