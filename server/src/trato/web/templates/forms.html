{# Form macros. Import them "with context": they read `form` (a FormState) and `csrf_token`.
   Extra keyword arguments become attributes of the element. #}

{% macro post_form(action=none) %}
<form method="post"{{ dict(kwargs, action=action) | xmlattr }}>
  {% if csrf_token %}<input type="hidden" name="csrf_token" value="{{ csrf_token }}" />{% endif %}
  {{ caller() }}
</form>
{% endmacro %}

{# A form of one button. `confirm` is a question to ask first. #}
{% macro post_button(action, label, class="outline", confirm=none) %}
{% call post_form(action, **{"data-confirm": confirm}) %}
<button class="{{ class }}"{{ kwargs | xmlattr }}>{{ label }}</button>
{% endcall %}
{% endmacro %}

{% macro form_error() %}
{% if "" in form.errors %}<p class="alert" role="alert">{{ form.errors[""] }}</p>{% endif %}
{% endmacro %}

{# Wraps a control in its label, hint and error; passes the control's attributes to the caller. #}
{% macro field(name, label, hint, required) %}
{% set error = form.errors.get(name) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller({
    "id": name,
    "name": name,
    "required": "" if required else none,
    "aria-invalid": "true" if error else none,
    "aria-describedby": name ~ "-help" if error or hint else none,
    "autofocus": "" if error else none,
  }) }}
  <div id="{{ name }}-help">
    {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
    {% if hint %}<p class="hint">{{ hint }}</p>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro input(name, label, type="text", hint=none, required=true) %}
{% set extra_attributes = kwargs %}
{% set value = none if type in ("password", "file") else form.values.get(name) %}
{% call(attributes) field(name, label, hint, required) %}
<input{{ dict(attributes, type=type, value=value, **extra_attributes) | xmlattr }} />
{% endcall %}
{% endmacro %}

{# Not a password field, which a browser would fill with the manager's own password. #}
{% macro secret_input(name, label, hint, required=true) %}
{{ input(name, label, hint=hint, required=required, class="masked", autocomplete="off", autocapitalize="none", spellcheck="false") }}
{% endmacro %}

{% macro checkbox(name, label, description) %}
<div class="field">
  <label class="choice">
    <input type="checkbox" name="{{ name }}"{{ " checked" if form.values.get(name) }} />
    <span>{{ label }}<small>{{ description }}</small></span>
  </label>
</div>
{% endmacro %}

{% macro textarea(name, label, hint=none, required=true) %}
{% set extra_attributes = kwargs %}
{% call(attributes) field(name, label, hint, required) %}
<textarea{{ dict(attributes, **extra_attributes) | xmlattr }}>{{ form.values.get(name, "") }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select(name, label, options, hint=none, required=true, empty_label=none) %}
{% call(attributes) field(name, label, hint, required) %}
<select{{ attributes | xmlattr }}>
  {% if empty_label %}<option value="">{{ empty_label }}</option>{% endif %}
  {% for value, option_label in options %}
  <option value="{{ value }}"{{ " selected" if value | string == form.values.get(name) | string }}>{{ option_label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{# `options` holds (value, label, description) triples. #}
{% macro radio_group(name, legend, options) %}
<fieldset class="field">
  <legend>{{ legend }}</legend>
  {% for value, label, description in options %}
  <label class="choice">
    <input type="radio" name="{{ name }}" value="{{ value }}" required{{ " checked" if value == form.values.get(name) }} />
    <span>{{ label }}<small>{{ description }}</small></span>
  </label>
  {% endfor %}
  {% if name in form.errors %}<p class="field-error" role="alert">{{ form.errors[name] }}</p>{% endif %}
</fieldset>
{% endmacro %}

{% macro hidden(name) %}
<input type="hidden" name="{{ name }}" value="{{ form.values.get(name, '') }}" />
{% endmacro %}

{% macro submit(label, cancel_url=none, class=none) %}
<div class="actions">
  <button{{ {"class": class} | xmlattr }}>{{ label }}</button>
  {% if cancel_url %}<a class="button outline" href="{{ cancel_url }}">Cancelar</a>{% endif %}
</div>
{% endmacro %}
