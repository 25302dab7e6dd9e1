{% extends "console/contacts/layout.html" %}
{% block title %}Exportar{% endblock %}
{% block subtitle %}Planilhas .xlsx, que abrem no Excel e no Google Planilhas. Com muitos contatos, o download leva alguns segundos para começar.{% endblock %}
{% block content %}
{% call ui.action_card("Contatos", "Nome, telefone, e-mail, empresa e etiquetas. A planilha pode ser importada de volta.") %}
<a class="button outline" href="{{ request.url.path }}/contacts">{{ ui.icon("download") }}Baixar contatos</a>
{% endcall %}
{% call ui.action_card("Cartões dos funis", "Cada negociação, com valor, etapa, responsável e contato.") %}
<a class="button outline" href="{{ request.url.path }}/cards">{{ ui.icon("download") }}Baixar cartões</a>
{% endcall %}
<p class="hint">Para atender a um pedido da LGPD, abra a pessoa em <a href="/console/contacts">Contatos</a> e baixe só os dados dela.</p>
{% endblock %}
