{% extends 'link-form.html' %}

{% block icon %}shield{% endblock %}
