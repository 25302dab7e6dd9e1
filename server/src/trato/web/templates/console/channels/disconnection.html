{% set effect = "O chat some do site" if channel.type == "webchat" else "O token e a chave secreta são apagados" %}
{% call ui.action_card("Desconectar canal", effect ~ ", e nenhuma mensagem chega nem sai por ele. As conversas ficam guardadas.") %}
{{ forms.post_button("/console/channels/%s/disconnect" | format(channel.id), "Desconectar", "danger",
  "Desconectar “%s”? O que os clientes escreverem por ele não chegará ao Trato." | format(channel.display_name)) }}
{% endcall %}
