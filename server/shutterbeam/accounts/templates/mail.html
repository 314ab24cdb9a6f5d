{# Mail clients need tables and inline styles. The colours repeat the app's theme. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{{ t(key ~ '.subject') }}</title>
</head>
<body style="margin: 0; background: #010914">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#010914">
    <tr>
      <td align="center" style="padding: 32px 16px; font: 15px/1.6 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
        <div style="max-width: 480px; text-align: left">
          <p style="margin: 0 0 16px; color: #00a0e9; font-size: 17px; font-weight: 700">Shutterbeam</p>
          <div style="padding: 24px; border: 1px solid #1a2d45; border-radius: 12px; background: #010e1e">
            <h1 style="margin: 0 0 8px; color: #ffffff; font-size: 22px; line-height: 1.35">{{ t(key ~ '.subject') }}</h1>
            <p style="margin: 0; color: #c5d0dc">{{ t(key ~ '.text') }}</p>
            {% if details %}
            <table width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px; font-size: 14px">
              {% for label_key, value in details.items() %}
              <tr>
                <th scope="row" align="left" style="padding: 12px 12px 12px 0; border-top: 1px solid #1a2d45; color: #9fb1c7; font-weight: 400">{{ t(label_key) }}</th>
                <td align="right" style="border-top: 1px solid #1a2d45; color: #ffffff; font-weight: 600; word-break: break-all">{{ value }}</td>
              </tr>
              {% endfor %}
            </table>
            {% endif %}
            {% if action_url %}
            <a href="{{ action_url }}" style="display: block; margin-top: 24px; padding: 12px 20px; border-radius: 12px; background: #00a0e9; color: #010914; font-weight: 600; text-align: center; text-decoration: none">{{ t(key ~ '.action') }}</a>
            {% endif %}
          </div>
          <p style="margin: 16px 0 0; color: #9fb1c7; font-size: 13px">{{ t(key ~ '.note') }}</p>
        </div>
      </td>
    </tr>
  </table>
</body>
</html>
