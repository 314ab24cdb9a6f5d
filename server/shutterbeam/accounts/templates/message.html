{% extends 'page.html' %}

{% block icon %}{{ 'checkmark' if is_success else 'alert' }}{% endblock %}
