{% extends "sharing/base.html" %}

{% block head %}
<title>{{ listing.title }} · {{ asking_price }} · Trato</title>
<link rel="canonical" href="{{ listing.share_url }}" />
<meta name="description" content="{{ km }} km · {{ listing.city_name }}. Míralo en Trato." />
<meta property="og:type" content="product" />
<meta property="og:url" content="{{ listing.share_url }}" />
<meta property="og:title" content="{{ listing.title }} · {{ asking_price }}" />
<meta property="og:description" content="{{ km }} km · {{ listing.city_name }}. Míralo en Trato." />
{% if listing.thumbnail_url %}<meta property="og:image" content="{{ listing.thumbnail_url }}" />{% endif %}
<meta property="product:price:amount" content="{{ listing.asking_price }}" />
<meta property="product:price:currency" content="COP" />
<meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block content %}
<div class="photos" tabindex="0" role="group" aria-label="Fotos">
  {% for photo in listing.photos %}
  <img src="{{ photo.url }}" alt="{{ listing.title }}, foto {{ forloop.counter }}" {% if not forloop.first %}loading="lazy"{% endif %} />
  {% endfor %}
</div>

<section>
  <h1>{{ listing.title }}</h1>
  <p class="secondary">{{ listing.city_name }} · Placa termina en {{ listing.plate_last_digit }}</p>
  <p class="price">
    {{ asking_price }}
    {% if listing.status == "sold" %}<span class="tag">Vendido</span>
    {% elif listing.status == "offerAccepted" %}<span class="tag">Con oferta aceptada</span>
    {% elif listing.price_rating == "good" %}<span class="tag success">Buen precio</span>
    {% elif listing.price_rating == "fair" %}<span class="tag">Precio justo</span>
    {% endif %}
  </p>
  {% if listing.bid_count %}
  <p class="secondary">
    <strong>{{ top_bid_amount }}</strong> mejor oferta · {{ listing.bid_count }} oferta{{ listing.bid_count|pluralize }}
  </p>
  {% endif %}
</section>

{% if listing.price_rating == "suspicious" %}
<section class="notice warning">
  <strong>Precio demasiado bajo</strong>
  Está muy por debajo de la guía de precios, una señal común de estafa. No pagues nada para separarlo.
</section>
{% endif %}

<ul class="specs">
  <li><strong>{{ km }}</strong> km</li>
  <li><strong>{% if listing.transmission == "manual" %}Mecánica{% else %}Automática{% endif %}</strong> caja</li>
  <li><strong>{{ listing.owner_count }}</strong> dueño{{ listing.owner_count|pluralize }}</li>
  <li><strong>{{ listing.accident_count }}</strong> choque{{ listing.accident_count|pluralize }}</li>
</ul>

{% if listing.description %}
<section>
  <h2>Descripción</h2>
  <p class="description">{{ listing.description }}</p>
</section>
{% endif %}

<section class="notice">
  <strong>Compra con menos riesgo</strong>
  En Trato ofertas sin mostrar tu nombre ni tu teléfono. Nunca pagues antes de ver el vehículo.
</section>
{% endblock %}

{% block action %}<a class="button" href="trato://listings/{{ listing.id }}">Abrir en Trato</a>{% endblock %}
