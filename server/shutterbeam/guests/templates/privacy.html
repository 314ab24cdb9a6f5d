{% extends 'base.html' %}

{% block title %}{{ t('privacy.title') }} · Shutterbeam{% endblock %}

{% macro topics(names) %}
  {% for name in names %}
  <h3>{{ t('privacy.' ~ name ~ '_title') }}</h3>
  <p>{{ t('privacy.' ~ name, days=retention_days) }}</p>
  {% endfor %}
{% endmacro %}

{% block main %}
<main class="article">
  <h1>{{ t('privacy.title') }}</h1>
  <p>{{ t('privacy.intro') }}</p>
  {% if event_path is defined %}
  <p class="callout">{{ t('privacy.event_' ~ search_state, date=format_date(deletion_date)) }}</p>
  <a class="button" href="{{ event_path }}">{{ t('privacy.back') }}</a>
  {% endif %}

  <h2>{{ t('privacy.guests') }}</h2>
  {{ topics(['browsing', 'selfie', 'photo_faces', 'face_deletion', 'line', 'removal']) }}

  <h2>{{ t('privacy.photographers') }}</h2>
  {{ topics(['account', 'photos', 'purchases', 'crashes', 'account_deletion']) }}
  <a class="button" href="/account/delete">{{ t('privacy.delete_account') }}</a>

  <h2>{{ t('privacy.contact_title') }}</h2>
  <p>{{ t('privacy.contact') }}</p>
  {% if contact_email %}
  <p>{{ t('privacy.contact_operator') }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
  {% endif %}
</main>
{% endblock %}
