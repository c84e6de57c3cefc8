<p style="margin: 24px 0 16px">
  <a href="{{ url }}" style="display: block; padding: 14px; border-radius: 14px; background: #0f7b53; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ label }}</a>
</p>
