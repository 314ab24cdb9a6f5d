{% extends 'link-form.html' %}

{% block icon %}person-remove{% endblock %}
{% block button_style %}danger{% endblock %}
