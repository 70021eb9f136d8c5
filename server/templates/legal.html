{% extends "base.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<article class="card" lang="{% if is_hindi %}hi{% else %}en{% endif %}">
  <h1>{{ document.title }}</h1>
  {% if is_hindi %}
  <a href="?language=en" lang="en">Read in English</a>
  {% else %}
  <a href="?language=hi" lang="hi">हिन्दी में पढ़ें</a>
  {% endif %}
  {% for section in document.sections %}
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
  {% endfor %}
</article>
{% endblock %}
