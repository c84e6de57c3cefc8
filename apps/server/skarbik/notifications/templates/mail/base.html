<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  {# Styles are inline and the layout is a table, because mail clients drop the rest. #}
  <body style="margin: 0; padding: 24px 12px; background: #f4f6f5">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #111827; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td style="padding: 24px 28px; border-radius: 20px 20px 0 0; background: #0c3a28; background-image: linear-gradient(135deg, #0c3a28, #11774f)">
          <div style="color: #ffffff; font-size: 22px; font-weight: 800">Skarbik</div>
          <div style="color: #e6f5ee; font-size: 14px">{{ class_name }}</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 28px 12px; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px; line-height: 1.3">{{ title }}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; color: #566477; font-size: 13px">
          {% block footer %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
