{% extends "share/layout.html" %}

{% block app_path %}firms/{{ firm.id }}{% endblock %}

{% block summary %}
<section class="card profile">
  {% if let Some(logo_url) = firm.logo_url %}<img src="{{ logo_url }}" alt="" />{% endif %}
  <h1>{{ firm.name }}</h1>
  <p class="secondary">{{ firm.type_name }} · {{ firm.city }}</p>
  <span class="verified">✓ GST verified</span>
</section>
{% endblock %}

{% block details %}
{% if let Some(about) = firm.about %}<p class="card prose">{{ about }}</p>{% endif %}
<div class="grid">
  {% for listing in firm.listings %}
  <a class="card" href="/l/{{ listing.id }}">
    <img src="{{ listing.thumbnail_url }}" alt="" loading="lazy" />
    <span>{{ listing.title }}</span>
    <span class="price">{{ listing.price }}</span>
  </a>
  {% endfor %}
</div>
{% endblock %}
