{% extends "email/layout.html" %}
{% from "email/components.html" import render_button %}
{% block heading %}Round {{ round_number }} is {{ "still open" if is_reminder else "open" }}{% endblock %}
{% block content %}
<p>
  <strong>{{ owner_name }}</strong>
  {{ "is waiting for your answers in" if is_reminder else "started a new round of" }}
  <strong>“{{ review_title }}”</strong>.
</p>
<p>Rate the risks as you see them today, then submit. Your name is never shown with your ratings.</p>
{{ render_button("Open the review", join_url) }}
{% endblock %}
{% block footer %}You are a member of this review. To stop these emails, leave it in the app.{% endblock %}
