{% extends "base.html" %}
{% set texts = {
  "csrf_failed": ("Esta página expirou", "Volte, atualize a página e envie de novo."),
  "invitation_expired": ("Este convite não vale mais", "Ele já foi usado, foi cancelado ou expirou. Se você já criou a sua conta, entre pelo aplicativo Trato. Se não, peça um novo convite."),
  "password_reset_expired": ("Este link não vale mais", "Ele já foi usado ou expirou."),
  "manager_required": ("O painel é só para gerentes", "Para atender clientes, use o aplicativo Trato no celular."),
  "plan_feature_required": ("Recurso fora do seu plano", "Fale com quem administra o seu servidor Trato para incluí-lo."),
  404: ("Página não encontrada", "O endereço está errado ou o item foi removido."),
  409: ("Alguém alterou este item", "Volte e atualize a página para ver como ele está agora."),
  413: ("O envio é grande demais", "Volte e confira o limite de tamanho indicado na página."),
  429: ("Muitas tentativas", "Aguarde um pouco e tente de novo."),
  500: ("Algo deu errado", "O problema é nosso. Tente de novo em instantes."),
  503: ("O Trato está indisponível", "Tente de novo em instantes."),
} %}
{% set heading, advice = texts.get(problem.code) or texts.get(problem.status)
  or ("Não foi possível concluir", "Volte, confira os dados e tente de novo.") %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="secondary">{{ advice }}</p>
{% if request.url.path.startswith("/console") %}
<a class="button" href="/console{{ '/sign-in' if problem.code == 'manager_required' }}">
  {{ "Entrar com outra conta" if problem.code == "manager_required" else "Ir para o painel" }}
</a>
{% elif problem.code == "password_reset_expired" %}
<a class="button" href="/account/forgot-password">Pedir outro link</a>
{% elif problem.code == "invitation_expired" %}
<a class="button outline" href="/console">Entrar no painel como gerente</a>
{% endif %}
{% endblock %}
