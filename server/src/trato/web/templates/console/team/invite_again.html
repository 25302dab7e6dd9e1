{% call forms.post_form("/console/team/invitations/new") %}
{{ forms.hidden("email") }}{{ forms.hidden("role") }}
<button>Convidar de novo</button>
{% endcall %}
