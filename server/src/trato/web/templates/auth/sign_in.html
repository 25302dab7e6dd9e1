{% extends "base.html" %}
{% block title %}Entrar{% endblock %}
{% block content %}
<h1>Entre na sua conta</h1>
<p class="secondary">Use o e-mail cadastrado pela sua empresa.</p>
{% if error == "credentials" %}
<p class="alert" role="alert">E-mail ou senha incorretos. Confira e tente de novo.</p>
{% elif error == "rate_limited" %}
<p class="alert" role="alert">Muitas tentativas. Aguarde 15 minutos e tente de novo.</p>
{% endif %}
<form method="post">
  <label for="email">E-mail</label>
  <input id="email" name="email" type="email" value="{{ email }}" maxlength="320" required
    autocomplete="username" autocapitalize="none" {% if not email %}autofocus{% endif %} />
  <label for="password">Senha</label>
  <input id="password" name="password" type="password" maxlength="1024" required
    autocomplete="current-password" {% if email %}autofocus{% endif %} />
  <button type="submit">Entrar</button>
</form>
{% endblock %}
