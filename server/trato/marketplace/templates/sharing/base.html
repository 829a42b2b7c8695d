<!doctype html>
<html lang="es-CO">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F9F9F9" />
    <meta property="og:site_name" content="Trato" />
    <meta property="og:locale" content="es_CO" />
    {% block head %}{% endblock %}
    <style>
      {% include "sharing/page.css" %}
    </style>
  </head>
  <body>
    <header>{% include "sharing/mark.svg" %}trato</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>{% block action %}{% endblock %}</footer>
  </body>
</html>
