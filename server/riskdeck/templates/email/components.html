{% macro render_button(label, url) %}
<table role="presentation" cellpadding="0" cellspacing="0" style="margin: 24px 0">
  <tr>
    <td style="border-radius: 8px; background: #33BABA">
      <a href="{{ url }}" style="display: inline-block; padding: 13px 32px; color: #05222F;
                                 font-weight: 600; text-decoration: none">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro render_code(code) %}
<p style="margin: 16px 0; padding: 16px; border-radius: 12px; background: #EAF5F6; color: #0A3649;
          font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
{% endmacro %}
