{% extends 'link-form.html' %}

{% block icon %}lock{% endblock %}

{% block fields %}
{# Tells a password manager which account the new password is for. #}
<input type="email" autocomplete="username" value="{{ user.email }}" hidden>
<label class="field">
  {{ t(key ~ '.label', min_length=min_length) }}
  <input type="password" name="password" autocomplete="new-password" minlength="{{ min_length }}" required autofocus
    aria-describedby="error" aria-invalid="{{ has_error|tojson }}">
</label>
<p class="error-text" id="error" role="alert">{{ t(key ~ '.error', min_length=min_length, max_length=max_length) if has_error else '' }}</p>
{% endblock %}
