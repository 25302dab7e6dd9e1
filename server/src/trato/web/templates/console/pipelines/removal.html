{% extends "console/layout.html" %}
{% block title %}Remover “{{ stage.name }}”{% endblock %}
{% block back %}{{ ui.back_link("/console/pipelines/" ~ pipeline.id, pipeline.name) }}{% endblock %}
{% block subtitle %}Nenhum cartão se perde, e a mudança fica no histórico de cada um.{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.select("destination_stage_id", "Para onde vão os cartões desta etapa?", destinations, empty_label="Escolha uma etapa") }}
{{ forms.submit("Remover etapa", "/console/pipelines/" ~ pipeline.id, "danger") }}
{% endcall %}
{% endblock %}
