{# A page of an event, with its link preview. #}
{% extends 'base.html' %}

{% block title %}{{ event.name }}{% endblock %}

{% block head %}
  <meta name="description" content="{{ t('preview.description', date=format_date(event.date)) }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ studio.name or 'Shutterbeam' }}">
  <meta property="og:title" content="{{ event.name }}">
  <meta property="og:description" content="{{ t('preview.description', date=format_date(event.date)) }}">
  <meta property="og:url" content="{{ preview.url }}">
  {% if preview.image_url %}
  <meta property="og:image" content="{{ preview.image_url }}">
  <meta name="twitter:card" content="summary_large_image">
  {% endif %}
{% endblock %}

{% block credit %}
  {% from 'macros.html' import icon %}
  {% if studio.url %}
  <a href="{{ studio.url }}" target="_blank" rel="noopener noreferrer">
    {{ t('gallery.credit', studio=studio.name) if studio.name else t('gallery.studio_link') }}{{ icon('open') }}
  </a>
  {% elif studio.name %}
  <p>{{ t('gallery.credit', studio=studio.name) }}</p>
  {% endif %}
{% endblock %}
