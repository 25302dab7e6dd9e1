{# `name` is the id of a symbol in static/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{% macro tile(icon_name, tone="") -%}
<span class="tile {{ tone }}">{{ icon(icon_name) }}</span>
{%- endmacro %}

{% macro avatar(name) -%}
<span class="avatar color-{{ name.encode() | sum % 5 }}" aria-hidden="true">
  {{- name[0] | upper if name[:1].isalpha() else icon("user") -}}
</span>
{%- endmacro %}

{# `tone` is "success", "warning", "danger" or empty. #}
{% macro badge(label, tone="") -%}
<span class="badge {{ tone }}">{{ label }}</span>
{%- endmacro %}

{# An item of <ul class="list">. #}
{% macro row(title, subtitle=none, url=none, leading=none, trailing=none) %}
{% set tag = "a" if url else "div" %}
<li>
  <{{ tag }} class="row"{{ {"href": url} | xmlattr }}>
    {{ leading or "" }}
    <span class="row-text">
      <strong>{{ title }}</strong>
      {% if subtitle %}<small>{{ subtitle }}</small>{% endif %}
    </span>
    {{ trailing or "" }}
    {{ icon("chevron-right") if url }}
  </{{ tag }}>
</li>
{% endmacro %}

{% macro empty_state(icon_name, title, advice, action=none) %}
<div class="card empty-state">
  {{ tile(icon_name) }}
  <h2>{{ title }}</h2>
  <p class="secondary">{{ advice }}</p>
  {{ action or "" }}
</div>
{% endmacro %}

{% macro back_link(url, label) %}
<a class="back-link" href="{{ url }}">{{ icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro add_button(url, label) %}
<a class="button" href="{{ url }}">{{ icon("plus") }}{{ label }}</a>
{% endmacro %}

{% macro copy_field(label, value) %}
<div class="field">
  <p class="label">{{ label }}</p>
  <div class="copy-field">
    <code>{{ value }}</code>
    <button type="button" class="outline" data-copy="{{ value }}" aria-label="Copiar: {{ label }}" aria-live="polite">Copiar</button>
  </div>
</div>
{% endmacro %}

{# Renders nothing without `items`. The caller receives each item and renders its row. #}
{% macro titled_list(title, items) %}
{% if items %}
<h2 class="section-title">{{ title }}</h2>
<ul class="list">{% for item in items %}{{ caller(item) }}{% endfor %}</ul>
{% endif %}
{% endmacro %}

{% macro action_card(title, description) %}
<section class="card action-card">
  <div class="row-text"><strong>{{ title }}</strong><small>{{ description }}</small></div>
  {{ caller() }}
</section>
{% endmacro %}

{% macro next_page_link(request, page, label) %}
{% if page.next_cursor %}
<a class="button outline next-page" href="?{{ request.url.include_query_params(cursor=page.next_cursor).query }}">{{ label }}</a>
{% endif %}
{% endmacro %}
