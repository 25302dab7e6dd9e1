{% extends "console/layout.html" %}
{% block title %}{{ channel.display_name if channel else "Criar chat do site" }}{% endblock %}
{% block back %}{{ ui.back_link("/console/channels", "Canais") }}{% endblock %}
{% block subtitle %}O visitante escreve no seu site e a equipe responde pelo aplicativo.{% endblock %}
{% block content %}
{% if channel and not channel.is_connected %}
{% call ui.action_card("Este chat está desconectado", "Ao reconectar, ele volta ao site com o mesmo código.") %}
{{ forms.post_button(request.url.path ~ "/reconnect", "Reconectar", "") }}
{% endcall %}
{% elif channel %}
<section class="card">
  <h2>Instale no site</h2>
  <p class="secondary">Cole este código em todas as páginas, ou envie para quem cuida do seu site.</p>
  {{ ui.copy_field("Código do chat", script_tag) }}
</section>
{% endif %}
{% call forms.post_form(class="card") %}
{{ forms.input("display_name", "Nome do canal", maxlength=120) }}
{{ forms.textarea("sites", "Sites em que o chat aparece", hint="Um por linha. Cada endereço vale com e sem www.",
  required=not channel, rows=3, placeholder="www.minhaloja.com.br", autocapitalize="none", spellcheck="false") }}
{{ forms.submit("Salvar") if channel else forms.submit("Criar chat", "/console/channels") }}
{% endcall %}
{% if channel and channel.is_connected %}{% include "console/channels/disconnection.html" %}{% endif %}
{% endblock %}
