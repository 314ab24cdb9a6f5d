{% extends 'base.html' %}
{% block content %}
<form method="post">
  <label>Display name <input name="name" value="Demo Guest" required></label>
  <label><input type="checkbox" name="is_friend" value="true" checked> Add as a friend</label>
  <button>Allow</button>
  <button name="is_cancelled" value="true" formnovalidate>Cancel</button>
</form>
{% endblock %}
