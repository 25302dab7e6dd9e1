{% extends "console/layout.html" %}
{% block title %}Desativar acesso{% endblock %}
{% block back %}{{ ui.back_link("/console/team/" ~ member.id, member.name) }}{% endblock %}
{% block subtitle %}
{{ member.name }} sai de todos os aparelhos na hora e deixa
{{ workload.conversation_count | format_count("conversa", "conversas") }},
{{ workload.card_count | format_count("cartão em andamento", "cartões em andamento") }} e
{{ workload.follow_up_count | format_count("follow-up pendente", "follow-ups pendentes") }}.
{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.select("successor_id", "Quem assume os cartões e os follow-ups?", successors, hint="Vendas já ganhas ou perdidas não mudam de responsável.") }}
{{ forms.radio_group("conversation_destination", "E as conversas?", [
  ("successor", "Vão para a mesma pessoa", "Ela continua cada atendimento."),
  ("unassigned", "Ficam sem responsável", "Toda a equipe passa a vê-las e pode assumi-las."),
]) }}
{{ forms.submit("Desativar acesso", "/console/team/" ~ member.id, "danger") }}
{% endcall %}
{% endblock %}
