{% extends "sharing/base.html" %}

{% block head %}
<title>Publicación no disponible · Trato</title>
<meta name="robots" content="noindex" />
{% endblock %}

{% block content %}
<section class="unavailable">
  <span class="icon-well">{% include "sharing/icon.html" with name="car-front" %}</span>
  <h1>Esta publicación ya no está disponible</h1>
  <p class="secondary">Quien vende la pausó o la retiró. En Trato hay más carros y motos para ti.</p>
</section>
{% endblock %}

{% block action %}<a class="button" href="trato://">Explorar en Trato</a>{% endblock %}
