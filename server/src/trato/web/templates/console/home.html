{% extends "console/layout.html" %}
{% block title %}Olá, {{ profile.user.name.split()[0] }}{% endblock %}
{% block subtitle %}Aqui você configura a empresa. O atendimento e as vendas acontecem no aplicativo, que recebe cada mudança na hora.{% endblock %}
{% block content %}
<h2 class="section-title">Para começar</h2>
<ul class="list">
  {% if channel_count %}
  {{ ui.row("Canais", channel_count | format_count("canal conectado", "canais conectados"), "/console/channels", ui.tile("check")) }}
  {% else %}
  {{ ui.row("Conecte um canal", "WhatsApp, Instagram, Messenger ou site", "/console/channels", ui.tile("plug", "warning")) }}
  {% endif %}
  {% if member_count > 1 %}
  {{ ui.row("Equipe", member_count ~ " pessoas com acesso", "/console/team", ui.tile("check")) }}
  {% else %}
  {{ ui.row("Convide a equipe", "Cada pessoa entra com o próprio e-mail", "/console/team/invitations/new", ui.tile("users", "warning")) }}
  {% endif %}
  {% if pipeline_count %}
  {{ ui.row("Funis", pipeline_count | format_count("funil de vendas", "funis de vendas"), "/console/pipelines", ui.tile("check")) }}
  {% else %}
  {{ ui.row("Crie um funil", "As etapas pelas quais passa uma venda", "/console/pipelines/new", ui.tile("columns", "warning")) }}
  {% endif %}
</ul>
<h2 class="section-title">Para atender mais rápido</h2>
<ul class="list">
  {{ ui.row("Traga os seus contatos", "De uma planilha ou do Google Contatos", "/console/contacts/import", ui.tile("upload", "neutral")) }}
  {{ ui.row("Escreva respostas rápidas", "Para as perguntas que mais se repetem", "/console/quick-replies", ui.tile("bolt", "neutral")) }}
  {% if "documents" in profile.plan_features %}
  {{ ui.row("Envie catálogos e tabelas", "Ficam à mão no celular de toda a equipe", "/console/documents", ui.tile("file", "neutral")) }}
  {% endif %}
</ul>
{% endblock %}
