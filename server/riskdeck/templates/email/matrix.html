{% extends "email/layout.html" %}
{% block heading %}{{ review_title }}{% endblock %}
{% block content %}
<p style="margin: -8px 0 0; color: #4A6673">{{ round_summary }}</p>
{% if unpublished_notice %}
<p style="margin: 8px 0 0; font-weight: 600">{{ unpublished_notice }}</p>
{% endif %}
<img src="cid:{{ image_content_id }}" width="590" alt="Risk matrix of likelihood against impact"
     style="display: block; box-sizing: border-box; width: 100%; height: auto; margin: 24px 0;
            border: 1px solid #D5E1E6; border-radius: 8px">
{% for group in groups %}
<h2 style="margin: 24px 0 8px; color: #0A3649; font-size: 18px">{{ group.heading or "Ranked risks" }}</h2>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"
       style="border-collapse: collapse; table-layout: fixed; line-height: 1.35">
  {% for risk in group.risks %}
  <tr style="border-top: 1px solid #D5E1E6">
    <td width="40"><b>{{ risk.rank }}</b></td>
    <td style="padding: 10px 12px 10px 0">
      {{ risk.title }}
      <div style="color: #4A6673; font-size: 13px">{{ describe_figures(risk) }}</div>
    </td>
    <td width="64" align="center">
      <div style="padding: 4px 0; border-radius: 8px; background: {{ band_colors[risk.band] }}">
        <b>{{ risk.score }}</b><div style="font-size: 11px">{{ risk.band.capitalize() }}</div>
      </div>
    </td>
  </tr>
  {% endfor %}
</table>
{% endfor %}
{% if unscored_notice %}
<p style="color: #4A6673">{{ unscored_notice }}</p>
{% endif %}
{% endblock %}
{% block footer %}You asked for this matrix in the app. It shows team figures only.{% endblock %}
