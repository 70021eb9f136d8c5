{% extends "base.html" %}

{% block title %}{{ preview.title }}{% endblock %}

{% block head %}
<meta name="description" content="{{ preview.description }}" />
<meta property="og:site_name" content="Shila" />
<meta property="og:type" content="website" />
<meta property="og:title" content="{{ preview.title }}" />
<meta property="og:description" content="{{ preview.description }}" />
<meta property="og:url" content="{{ preview.url }}" />
{% if let Some(image_url) = preview.image_url %}
<meta property="og:image" content="{{ image_url }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endif %}
<link rel="canonical" href="{{ preview.url }}" />
<style>{% include "share/share.css" %}</style>
{% endblock %}

{% block content %}
{% block summary %}{% endblock %}
<a class="button" href="shila://{% block app_path %}{% endblock %}">Open in the Shila app</a>
<p class="secondary stores">
  Call, WhatsApp or ask for a quote in the app.
  {% if let Some(url) = app_links.play_store_url %}<a href="{{ url }}">Get it for Android</a>{% endif %}
  {% if let Some(url) = app_links.app_store_url %}<a href="{{ url }}">Get it for iPhone</a>{% endif %}
</p>
{% block details %}{% endblock %}
{% endblock %}
