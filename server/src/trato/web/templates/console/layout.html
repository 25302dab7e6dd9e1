{# Blocks: title (also the heading), back, subtitle, actions, content. #}
{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% import "console/components.html" as ui %}
{% import "console/labels.html" as labels %}
{% set sections = [
  ("/console", "Início", "home"),
  ("/console/conversations", "Conversas", "chat"),
  ("/console/contacts", "Contatos", "user"),
  ("/console/team", "Equipe", "users"),
  ("/console/channels", "Canais", "plug"),
  ("/console/pipelines", "Funis", "columns"),
  ("/console/quick-replies", "Respostas rápidas", "bolt"),
  ("/console/templates", "Modelos do WhatsApp", "template"),
  ("/console/documents", "Documentos", "file"),
] %}
{% block head %}
<link rel="stylesheet" href="/static/console/layout.css" />
<link rel="stylesheet" href="/static/console/components.css" />
<link rel="stylesheet" href="/static/console/lists.css" />
<script type="module" src="/static/console/forms.js"></script>
{% endblock %}
{% block body %}
{% set section_path = request.url.path.split("/")[:3] | join("/") %}
<header class="sidebar">
  <a class="organization" href="/console">
    <img src="/static/logo.svg" alt="" width="36" height="36" />
    <span class="row-text"><strong>Trato</strong><small>{{ profile.organization.name }}</small></span>
  </a>
  <button class="icon-button menu-button" popovertarget="menu" aria-label="Menu">{{ ui.icon("menu") }}</button>
  <nav id="menu" popover aria-label="Seções do painel">
    {% for path, label, icon_name in sections %}
    <a href="{{ path }}"{% if path == section_path %} aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
    {% endfor %}
    <div class="account">
      {{ ui.avatar(profile.user.name) }}
      <span class="row-text"><strong>{{ profile.user.name }}</strong><small>Gerente</small></span>
      {{ forms.post_button("/console/sign-out", "Sair") }}
    </div>
  </nav>
</header>
<main class="page">
  {% block back %}{% endblock %}
  <div class="page-header">
    <div>
      <h1>{{ self.title() }}</h1>
      {% if self.subtitle() %}<p class="secondary">{% block subtitle %}{% endblock %}</p>{% endif %}
    </div>
    {% block actions %}{% endblock %}
  </div>
  {% if flash %}<p class="alert {{ flash.kind }}" role="status">{{ flash.message }}</p>{% endif %}
  {{ forms.form_error() }}
  {% block content %}{% endblock %}
</main>
{% endblock %}
