{% extends "console/live_layout.html" %}
{% block title %}Modelos do WhatsApp{% endblock %}
{% block subtitle %}Mensagens aprovadas pela Meta, para falar com o cliente fora da janela de 24 horas.{% endblock %}
{% block actions %}{{ forms.post_button("/console/templates/sync", "Buscar na Meta") if channel_names }}{% endblock %}
{% block live_content %}
{% if page.items %}
{% for channel_id, templates in page.items | groupby("channel_id") %}
{% call(template) ui.titled_list(channel_names[channel_id], templates) %}
{{ ui.row(template.name | replace("_", " ") | capitalize, template.body, "/console/templates/" ~ template.id,
  trailing=ui.badge("Indisponível", "warning") if template.unsupported_reason
    else ui.badge(template.language) if template.language != "pt_BR") }}
{% endcall %}
{% endfor %}
{{ ui.next_page_link(request, page, "Ver mais modelos") }}
{% elif channel_names %}
{{ ui.empty_state("template", "Nenhum modelo aprovado", "Crie modelos no Gerenciador do WhatsApp, na Meta. Eles aparecem aqui depois de aprovados.") }}
{% else %}
{{ ui.empty_state("whatsapp", "Nenhum WhatsApp conectado", "Os modelos aprovados aparecem aqui depois que você conectar um número.",
  ui.add_button("/console/channels/meta/new/whatsapp", "Conectar WhatsApp")) }}
{% endif %}
{% endblock %}
