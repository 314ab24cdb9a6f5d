{% extends 'page.html' %}

{% block text %}{{ t(key ~ '.text', email=user.email, method=t('method.' ~ user.sign_in_method)) }}{% endblock %}

{% block form %}
<form class="stack" method="post">
  <input type="hidden" name="token" value="{{ token }}">
  {% block fields %}{% endblock %}
  <button class="button {% block button_style %}primary{% endblock %}">{{ t(key ~ '.submit') }}</button>
</form>
{% endblock %}
