{% extends "mail/base.html" %}
{% load i18n %}

{% block content %}
  <p>{{ body }}</p>
  {% include "mail/button.html" with label=_("Open Skarbik") %}
{% endblock %}

{% block footer %}{% include "mail/notification_footer.txt" %}{% endblock %}
