{% extends "console/layout.html" %}
{% block title %}{{ "Nova resposta" if is_new else "Editar resposta" }}{% endblock %}
{% block back %}{{ ui.back_link("/console/quick-replies", "Respostas rápidas") }}{% endblock %}
{% block content %}
{% call forms.post_form(class="card") %}
{{ forms.hidden("id" if is_new else "version") }}
{{ forms.input("title", "Título", maxlength=80) }}
{{ forms.input("shortcut", "Atalho", hint="O que se digita depois da barra, como pix em /pix.", maxlength=40, autocapitalize="none") }}
{{ forms.textarea("body", "Mensagem", hint="Insira uma variável para o aplicativo preencher sozinho:", rows=6) }}
<div class="chips">
  {% for variable, label in labels.variables.items() %}
  <button type="button" class="chip" data-insert="{{ '{' ~ variable ~ '}' }}" aria-controls="body">{{ label }}</button>
  {% endfor %}
</div>
{{ forms.submit("Salvar", "/console/quick-replies") }}
{% endcall %}
{% if not is_new %}
{% call ui.action_card("Excluir resposta", "Ela some do aplicativo de toda a equipe.") %}
{{ forms.post_button(request.url.path ~ "/delete", "Excluir", "danger", "Excluir esta resposta rápida?") }}
{% endcall %}
{% endif %}
{% endblock %}
