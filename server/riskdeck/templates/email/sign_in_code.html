{% extends "email/layout.html" %}
{% from "email/components.html" import render_code %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
<p>Enter this code in the Riskdeck app.</p>
{{ render_code(code) }}
<p>It works once and expires in {{ lifetime_minutes }} minutes. Don’t share it with anyone.</p>
{% endblock %}
{% block footer %}If you didn’t ask for this code, you can ignore this email.{% endblock %}
