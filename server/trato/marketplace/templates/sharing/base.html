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
      {% for weight, data in fonts.items %}
      @font-face {
        font-family: Poppins;
        font-weight: {{ weight }};
        src: url("data:font/woff2;base64,{{ data }}");
      }
      {% endfor %}
      {% include "sharing/page.css" %}
    </style>
  </head>
  <body>
    {% include "sharing/icons.svg" %}
    <header>{% include "sharing/mark.svg" %}trato</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% block action %}{% endblock %}
      {% if store_urls %}
      <nav class="stores" aria-label="Descargar Trato">
        ¿No tienes la app?
        {% for name, url in store_urls.items %}<a href="{{ url }}">{{ name }}</a>{% endfor %}
      </nav>
      {% endif %}
    </footer>
  </body>
</html>
