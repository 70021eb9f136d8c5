{% extends "share/layout.html" %}

{% block app_path %}listings/{{ listing.id }}{% endblock %}

{% block summary %}
<img class="cover" src="{{ listing.image_url }}" alt="{{ listing.title }}" />
<h1>{{ listing.title }}</h1>
<p class="price">{{ listing.price }}</p>
<a class="card firm" href="/f/{{ listing.firm_id }}">
  <span>{{ listing.firm_name }}<br /><span class="secondary">{{ listing.city }}</span></span>
  <span class="verified">✓ GST verified</span>
</a>
{% endblock %}

{% block details %}
{% if !listing.specifications.is_empty() %}
<dl class="card">
  {% for (label, value) in listing.specifications %}
  <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
{% endif %}
{% if !listing.description.is_empty() %}
<p class="card prose">{{ listing.description }}</p>
{% endif %}
{% endblock %}
