{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<form class="card" method="post" action="/delete-account">
  {% match step %}
  {% when Step::EnterPhone %}
  <h1>Delete your account</h1>
  <p>
    This removes your enquiries, previews, shortlist and photos, and your firm with its listings.
    It cannot be undone. The <a href="/privacy">privacy notice</a> says what we keep.
  </p>
  <label for="phone">Mobile number</label>
  <input id="phone" name="phone" type="tel" autocomplete="tel" value="{{ phone }}" required />
  {% if let Some(message) = error_message %}<p class="error" role="alert">{{ message }}</p>{% endif %}
  <button class="button">Send code</button>
  {% when Step::EnterCode %}
  <h1>Enter the code</h1>
  <p>We sent it by SMS to {{ phone }}. <a href="/delete-account">Start again</a></p>
  <input name="phone" type="hidden" value="{{ phone }}" />
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
  {% if let Some(message) = error_message %}<p class="error" role="alert">{{ message }}</p>{% endif %}
  <button class="button danger">Delete my account</button>
  {% when Step::Deleted %}
  <h1>Your account is deleted</h1>
  <p>Shila no longer has an account for {{ phone }}.</p>
  {% endmatch %}
</form>
{% endblock %}
