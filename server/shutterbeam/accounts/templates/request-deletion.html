{% extends 'page.html' %}

{% block icon %}person-remove{% endblock %}

{% block form %}
<form class="stack" method="post">
  <label class="field">
    {{ t(key ~ '.label') }}
    <input type="email" name="email" value="{{ email }}" autocomplete="email" required
      aria-describedby="error" aria-invalid="{{ has_error|tojson }}">
  </label>
  <p class="error-text" id="error" role="alert">{{ t(key ~ '.error') if has_error else '' }}</p>
  <button class="button primary">{{ t(key ~ '.submit') }}</button>
</form>
{% endblock %}
