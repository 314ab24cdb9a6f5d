<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>Stand-in for LINE</title>
<style>
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui; overflow-wrap: anywhere; }
  form { display: flex; flex-wrap: wrap; gap: 0.5rem; align-items: center; margin: 0.5rem 0; }
  input, select, button { padding: 0.5rem; font: inherit; }
  label { flex-basis: 100%; }
  section { margin-top: 2rem; border-top: 1px solid #444; }
  article { margin: 1rem 0; padding: 1rem; border-radius: 1rem; background: #1d2733; }
  article p { margin: 0 0 0.5rem; white-space: pre-wrap; }
  article img { height: 6rem; border-radius: 0.5rem; }
  small { display: block; color: #9fb1c7; }
</style>
<h1>Stand-in for LINE</h1>
{% block content %}{% endblock %}
</html>
