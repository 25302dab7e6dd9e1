{% extends "base.html" %}
{% block title %}Conversa com {{ business_name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/webchat/chat.css" />
<script type="module" src="/static/webchat/chat.js"></script>
{% endblock %}
{% block body %}
<main class="chat">
  <header class="chat-header">
    <span class="avatar" aria-hidden="true">{{ business_name[:1] | upper }}</span>
    <div>
      <h1>{{ business_name }}</h1>
      <p>Respondemos por aqui</p>
    </div>
    <button id="close" class="icon-button" type="button" aria-label="Fechar conversa">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m6 6 12 12M18 6 6 18" /></svg>
    </button>
  </header>
  <p id="notice" class="notice" role="status"></p>
  <div id="scroller" class="scroller" role="region" aria-label="Mensagens" tabindex="0">
    <div class="thread">
      <p class="bubble">Olá! Como podemos ajudar? Escreva sua mensagem, e a resposta aparece aqui.</p>
      <div id="messages" role="log"></div>
    </div>
  </div>
  <form id="composer" class="composer">
    <div id="name-field" hidden>
      <label for="name">Seu nome <span>(opcional)</span></label>
      <input id="name" autocomplete="name" maxlength="{{ max_name_length }}" enterkeyhint="next" />
    </div>
    <div class="composer-row">
      <textarea id="body" rows="1" maxlength="{{ max_body_length }}" aria-label="Mensagem"
        placeholder="Escreva sua mensagem" enterkeyhint="send"></textarea>
      <button class="icon-button" type="submit" aria-label="Enviar">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 19V5m-6 6 6-6 6 6" /></svg>
      </button>
    </div>
  </form>
</main>
{% endblock %}
