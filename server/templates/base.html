<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#143F45" />
    <title>{% block title %}{% endblock %} · Shila</title>
    {% block head %}{% endblock %}
    <style>{% include "base.css" %}</style>
  </head>
  <body>
    <header>
      <div class="brand">
        <svg viewBox="0 0 24 24" width="28" height="28" aria-hidden="true">
          <path d="M12 2.5 21.5 7.5 12 12.5 2.5 7.5ZM2.5 12 12 17 21.5 12M2.5 16.5 12 21.5 21.5 16.5" />
        </svg>
        SHILA
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>Marble, granite and stone services from GST-verified firms across India.</footer>
  </body>
</html>
