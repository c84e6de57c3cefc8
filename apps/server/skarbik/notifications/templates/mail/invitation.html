{% extends "mail/base.html" %}
{% load i18n %}

{% block content %}
  <p>{% translate "Dues, trips and announcements of this class are in the Skarbik app. Install it, sign in and join with this code:" %}</p>
  <div style="padding: 16px 8px; border-radius: 14px; background: #ddf5ea; color: #0b6b45; text-align: center">
    <div style="font: 700 28px/1.4 Menlo, Consolas, monospace; letter-spacing: 4px">{{ invitation.code }}</div>
    <div style="font-size: 14px">{% blocktranslate with day=invitation.expires_at|date:"j E Y" %}Valid until {{ day }}{% endblocktranslate %}</div>
  </div>
  {% include "mail/button.html" with label=_("Join the class") %}
{% endblock %}

{% block footer %}{% translate "The class treasurer sent this invitation. If it is not for you, ignore it." %}{% endblock %}
