{% extends 'event.html' %}
{% from 'macros.html' import state %}

{% block main %}
<main class="centered-page">
  <div class="state">
    {{ state('chat', t('line.confirm_title'), t('line.confirm_text', event=event.name, name=display_name), level=1) }}
    <form class="stack" method="post">
      <button class="button primary" name="answer" value="confirm">{{ t('line.confirm') }}</button>
      <button class="button" name="answer" value="decline">{{ t('line.decline') }}</button>
    </form>
  </div>
</main>
{% endblock %}
