<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Trato</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/base.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <main class="centered-page">
      <p class="brand"><img src="/static/logo.svg" alt="" width="44" height="44" />Trato</p>
      {% block content %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
