{# Mail clients drop style sheets and most layout CSS, hence the tables and inline styles. #}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #FFFFFF">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
           style="max-width: 640px; table-layout: fixed">
      <tr>
        <td style="padding: 32px 24px; color: #05222F; overflow-wrap: break-word;
                   font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
          <p style="margin: 0; padding-bottom: 12px; border-bottom: 3px solid #33BABA;
                    color: #0A3649; font-weight: 700; letter-spacing: 4px">RISKDECK</p>
          <h1 style="margin: 32px 0 16px; color: #0A3649; font-size: 26px; line-height: 1.25">
            {% block heading required %}{% endblock %}
          </h1>
          {% block content required %}{% endblock %}
          <p style="margin: 32px 0 0; padding-top: 16px; border-top: 1px solid #D5E1E6;
                    color: #4A6673; font-size: 13px">
            {% block footer required %}{% endblock %}
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
