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
          <path d="M12 1.5 22.5 7.5 12 13.5 1.5 7.5ZM1.5 12 12 18 22.5 12M1.5 16.5 12 22.5 22.5 16.5" />
        </svg>
        SHILA
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>Marble, granite and stone services from GST-verified firms across India.</footer>
  </body>
</html>
