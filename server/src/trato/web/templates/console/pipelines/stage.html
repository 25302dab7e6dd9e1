{% extends "console/layout.html" %}
{% block title %}{{ "Editar etapa" if stage else "Nova etapa" }}{% endblock %}
{% block back %}{{ ui.back_link("/console/pipelines/" ~ pipeline.id, pipeline.name) }}{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.input("name", "Nome da etapa", maxlength=120) }}
{% if not stage %}
{{ forms.radio_group("kind", "Tipo", [
  ("open", labels.stage_kinds.open, "A negociação continua."),
  ("won", labels.stage_kinds.won, "Conta como ganho nos indicadores."),
  ("lost", labels.stage_kinds.lost, "Encerra a negociação sem venda."),
]) }}
{% endif %}
{{ forms.submit("Salvar" if stage else "Adicionar", "/console/pipelines/" ~ pipeline.id) }}
{% endcall %}
{% if stage %}
{% call ui.action_card("Remover etapa", "Você escolhe para onde vão os cartões dela.") %}
<a class="button danger" href="{{ request.url.path }}/remove">Remover</a>
{% endcall %}
{% endif %}
{% endblock %}
