{% from 'macros.html' import icon %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="theme-color" content="#010914">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{{ get_asset_url('icon.png') }}">
  {% block styles %}
  <link rel="stylesheet" href="{{ get_asset_url('page.css') }}">
  {% endblock %}
  {% block head %}{% endblock %}
  <link rel="preload" href="/static/inter-latin-wght-normal.woff2" as="font" type="font/woff2" crossorigin>
</head>
<body>
  {% block body %}
  <header class="page-header" data-landmark>
    <details class="language-switch">
      <summary>
        <span class="language-name">{{ icon('language') }}<span class="visually-hidden">{{ t('common.language') }}: </span>{{ t('common.language_name') }}</span>
      </summary>
      <nav class="menu" aria-label="{{ t('common.language') }}">
        {% for link in language_links %}
        <a class="menu-item" href="{{ link.url }}" lang="{{ link.language }}" hreflang="{{ link.language }}" aria-current="{{ (link.language == language)|tojson }}">
          {{ link.name }}{% if link.language == language %}{{ icon('checkmark') }}{% endif %}
        </a>
        {% endfor %}
      </nav>
    </details>
  </header>
  {% block main %}{% endblock %}
  <footer class="page-footer" data-landmark>
    {% block credit %}{% endblock %}
    <div class="footer-row">
      <span class="wordmark"><img src="{{ get_asset_url('icon.png') }}" alt="" width="24" height="24">Shutterbeam</span>
      <a href="{{ event_path|default('') }}/privacy">{{ t('privacy.title') }}</a>
    </div>
  </footer>
  {% block overlays %}{% endblock %}
  {% endblock %}
</body>
</html>
