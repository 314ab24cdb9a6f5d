<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#010914">
  <meta name="robots" content="noindex, nofollow">
  <title>{{ t(key ~ '.title') }} · Shutterbeam</title>
  <link rel="icon" href="/static/favicon.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/page.css">
</head>
<body>
  <main class="centered-page">
    <div class="state">
      <span class="state-icon"><span class="icon icon-{% block icon %}{% endblock %}"></span></span>
      <h1>{{ t(key ~ '.title') }}</h1>
      <p>{% block text %}{{ t(key ~ '.text') }}{% endblock %}</p>
      {% block form %}{% endblock %}
    </div>
  </main>
  <footer class="page-footer">
    <div class="footer-row">
      <span class="wordmark"><img src="/static/icon.png" alt="" width="24" height="24">Shutterbeam</span>
      <a href="/privacy">{{ t('page.privacy') }}</a>
    </div>
  </footer>
</body>
</html>
