{% extends "console/layout.html" %}
{% block head %}{{ super() }}<link rel="stylesheet" href="/static/console/conversations.css" />{% endblock %}
{% block title %}{{ template.name | replace("_", " ") | capitalize }}{% endblock %}
{% block back %}{{ ui.back_link("/console/templates", "Modelos do WhatsApp") }}{% endblock %}
{% block subtitle %}O texto só pode ser alterado na Meta.{% endblock %}
{% block content %}
{% set parameters = template.parameters | rejectattr("is_media") | list %}
<div class="card wallpaper">
  <div class="bubble out">
    {% if template.header %}<p><strong>{{ template.header }}</strong></p>{% endif %}
    <p>{{ template.body }}</p>
    {% if template.footer %}<small>{{ template.footer }}</small>{% endif %}
    {% for label in template.buttons %}<span class="template-button">{{ label }}</span>{% endfor %}
  </div>
</div>
{% if template.unsupported_reason %}
<p class="alert warning">Este modelo usa um recurso que o aplicativo não preenche, por isso a equipe não pode enviá-lo.</p>
{% elif parameters %}
{% call forms.post_form(class="card") %}
<h2>Preenchimento automático</h2>
<p class="secondary">O atendente ainda pode ajustar cada valor antes de enviar.</p>
{% for parameter in parameters %}
{% set placeholder = "{{" ~ parameter.name ~ "}}" %}
{{ forms.select(parameter.key,
  {"header": placeholder ~ " no cabeçalho", "body": placeholder ~ " no texto"}.get(parameter.component)
    or "Botão " ~ (parameter.name | int + 1),
  labels.variables.items(), hint=parameter.example and "Exemplo: " ~ parameter.example,
  required=false, empty_label="O atendente digita") }}
{% endfor %}
{{ forms.submit("Salvar", "/console/templates") }}
{% endcall %}
{% else %}
<p class="alert success">Este modelo não tem texto para preencher. Já está pronto para uso.</p>
{% endif %}
{% endblock %}
