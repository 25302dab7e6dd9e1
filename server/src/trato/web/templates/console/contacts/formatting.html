{# Shows a Brazilian E.164 number as (11) 98888-7777, and any other unchanged. #}
{% macro format_phone(phone) -%}
{{ "(%s) %s-%s" | format(phone[3:5], phone[5:-4], phone[-4:]) if phone.startswith("+55") else phone }}
{%- endmacro %}

{% macro format_phone_and_email(contact) -%}
{{ [contact.phone and format_phone(contact.phone), contact.email] | select | join(" · ") }}
{%- endmacro %}
