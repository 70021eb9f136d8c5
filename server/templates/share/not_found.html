{% extends "base.html" %}

{% block title %}No longer available{% endblock %}

{% block content %}
<section class="card">
  <h1>This is no longer available</h1>
  <p>The seller may have sold this lot or taken it down. There is more stone in the app.</p>
  <a class="button" href="shila://">Open the Shila app</a>
</section>
{% endblock %}
