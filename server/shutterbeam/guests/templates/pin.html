{% extends 'event.html' %}
{% from 'macros.html' import state %}

{% block main %}
<main class="centered-page">
  <div class="state">
    {{ state('lock', event.name, t('pin.text'), level=1) }}
    <form class="stack" method="post">
      <label class="field">
        {{ t('pin.label') }}
        <input class="pin-input" name="pin" inputmode="numeric" autocomplete="off" enterkeyhint="go" maxlength="32" required autofocus
          aria-describedby="pin-error" aria-invalid="{{ (error_code is not none)|tojson }}">
      </label>
      <p class="error-text" id="pin-error" role="alert">{{ t('errors.' ~ error_code) if error_code else '' }}</p>
      <button class="button primary">{{ t('pin.submit') }}</button>
    </form>
  </div>
</main>
{% endblock %}
