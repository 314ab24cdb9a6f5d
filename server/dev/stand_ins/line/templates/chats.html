{% extends 'base.html' %}
{% block content %}
{% for user in users %}
<section>
  <h2>{{ user.display_name }}</h2>
  <form method="post" action="/line/users/{{ user.id }}/friendship">
    {{ 'Friend' if user.is_friend else 'Not a friend' }}{{ ', deauthorized' if not user.is_authorized }}
    <button name="is_friend" value="{{ not user.is_friend }}">{{ 'Block' if user.is_friend else 'Add as a friend' }}</button>
  </form>
  <form method="post" action="/line/users/{{ user.id }}/failures">
    <select name="failure" aria-label="Failure">
      {% for failure in failures %}<option>{{ failure }}</option>{% endfor %}
    </select>
    <button>Fail one push</button>
    {{ user.failures|join(', ') }}
  </form>
  {% for push in user.pushes %}
  <article>
    {% for message in push.body.messages %}
    {% if message.type == 'text' %}
    <p>{{ message.text|urlize }}</p>
    {% else %}
    <a href="{{ message.originalContentUrl }}"><img src="{{ message.previewImageUrl }}" alt="Photo"></a>
    {% endif %}
    {% endfor %}
    <small>
      {{ push.received_at.strftime('%H:%M:%S UTC') }},
      image fetches: {{ push.image_results.values()|unique|join(', ') or 'pending' }}
    </small>
  </article>
  {% else %}
  <p>Nothing received.</p>
  {% endfor %}
</section>
{% else %}
<p>Nobody has linked yet. Switch on face search and LINE for an event, open its link, search with a selfie and choose “Get my photos on LINE”.</p>
{% endfor %}
{% endblock %}
