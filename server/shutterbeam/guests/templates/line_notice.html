{# The end of a LINE Login whose event is unknown: `notice` is its key prefix in the catalogs. #}
{% extends 'base.html' %}
{% from 'macros.html' import state %}

{% block title %}{{ t(notice ~ '_title') }}{% endblock %}

{% block main %}
<main class="centered-page">
  <div class="state">{{ state('time', t(notice ~ '_title'), t('line.restart_text'), level=1) }}</div>
</main>
{% endblock %}
