{% extends "base.html" %}
{% set error_messages = {
  "credentials": "E-mail ou senha incorretos. Confira e tente de novo.",
  "rate_limited": "Muitas tentativas. Aguarde 15 minutos e tente de novo.",
  "no_membership": "Nenhuma conta ativa para este login.",
  "manager_required": "O painel é só para gerentes. Para atender clientes, use o aplicativo Trato.",
} %}
{% block title %}Entrar{% endblock %}
{% block content %}
<h1>Entre na sua conta</h1>
<p class="secondary">Use o e-mail cadastrado pela sua empresa.</p>
{% if error %}<p class="alert" role="alert">{{ error_messages[error] }}</p>{% endif %}
<form method="post">
  <label for="email">E-mail</label>
  <input id="email" name="email" type="email" value="{{ email }}" maxlength="320" required
    autocomplete="username" autocapitalize="none" {% if not email %}autofocus{% endif %} />
  <label for="password">Senha</label>
  <input id="password" name="password" type="password" maxlength="1024" required
    autocomplete="current-password" {% if email %}autofocus{% endif %} />
  <button type="submit">Entrar</button>
</form>
<a class="text-link" href="/account/forgot-password">Esqueci minha senha</a>
{% endblock %}
