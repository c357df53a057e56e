{% extends "email/layout.html" %}
{% from "email/components.html" import render_button, render_code %}
{% block heading %}Join “{{ review_title }}”{% endblock %}
{% block content %}
<p><strong>{{ inviter_name }}</strong> invited you to a risk review.</p>
<p>
  Swipe through the risks, rate the ones that matter, and see where your team agrees.
  Your name is never shown with your ratings.
</p>
{{ render_button("Join the review", join_url) }}
<p>Or open the Riskdeck app, tap <strong>Join with code</strong> and enter:</p>
{{ render_code(join_code) }}
{% endblock %}
{% block footer %}If you weren’t expecting this invitation, you can ignore this email.{% endblock %}
