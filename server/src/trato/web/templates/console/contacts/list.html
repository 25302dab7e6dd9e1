{% extends "console/contacts/layout.html" %}
{% block title %}Contatos{% endblock %}
{% block back %}{% endblock %}
{% block subtitle %}Os clientes da empresa. Para editar um contato, use o aplicativo.{% endblock %}
{% block actions %}
<div class="header-actions">
  <a class="button" href="/console/contacts/import">{{ ui.icon("upload") }}Importar</a>
  <a class="button outline" href="/console/contacts/export">{{ ui.icon("download") }}Exportar</a>
</div>
{% endblock %}
{% block content %}
{% if page.items or query.q %}
<form class="search-form" role="search">
  <input type="search" name="q" value="{{ query.q }}" maxlength="100" aria-label="Buscar contatos" placeholder="Nome ou telefone" />
  <button class="outline">Buscar</button>
</form>
{% endif %}
{% if page.items %}
<ul class="list">
  {% for contact in page.items %}
  {{ ui.row(contact.name, contact.phone | format_phone if contact.phone else contact.email, "/console/contacts/" ~ contact.id, ui.avatar(contact.name)) }}
  {% endfor %}
</ul>
{% if query.q and page.items | length == query.limit %}
<p class="hint">Estes são os primeiros {{ query.limit }} resultados. Digite mais para refinar a busca.</p>
{% endif %}
{{ ui.next_page_link(request, page, "Ver mais contatos") }}
{% elif query.q %}
{{ ui.empty_state("user", "Nenhum contato encontrado", "Busque por pelo menos duas letras ou números do nome, do telefone, do e-mail ou de uma etiqueta.") }}
{% else %}
{{ ui.empty_state("user", "Nenhum contato ainda", "Importe uma planilha ou o arquivo do Google Contatos. Quem escrever por um canal conectado também aparece aqui.") }}
{% endif %}
{% endblock %}
