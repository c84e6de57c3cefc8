{% extends "mail/base.html" %}
{% load i18n %}

{% block content %}
  <p>{% translate "The cash payment has been recorded. The receipt is attached as a PDF." %}</p>
{% endblock %}

{% block footer %}{% translate "The receipt is also in the Skarbik app." %}{% endblock %}
