{# A page that has only a message: `notice` is its key prefix in the catalogs. #}
{% extends 'base.html' %}
{% from 'macros.html' import state %}

{% block title %}{{ t(notice ~ '.title') }}{% endblock %}

{% block main %}
<main class="centered-page">
  <div class="state">
    {{ state(icon_name, t(notice ~ '.title'), t(notice ~ '.text'), level=1) }}
    <a class="button" href="{{ next_url|default('') }}">{{ t(notice ~ '.action') }}</a>
  </div>
</main>
{% endblock %}
