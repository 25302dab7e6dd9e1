{% macro format_phone_and_email(contact) -%}
{{ [contact.phone and contact.phone | format_phone, contact.email] | select | join(" · ") }}
{%- endmacro %}
