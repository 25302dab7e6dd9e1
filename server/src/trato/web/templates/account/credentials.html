{# The read-only e-mail lets a password manager save the pair. #}
<div class="field">
  <label for="email">E-mail</label>
  <input id="email" type="email" value="{{ email }}" autocomplete="username" readonly />
</div>
{{ forms.input("password", "Nova senha", "password", hint="Pelo menos 8 caracteres.", minlength=8, autocomplete="new-password") }}
