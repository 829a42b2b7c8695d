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
  <figure>
    <img src="{{ photo.url }}" alt="{{ listing.title }}, foto {{ forloop.counter }}" {% if not forloop.first %}loading="lazy"{% endif %} />
    {% if listing.photos|length > 1 %}<figcaption>{{ forloop.counter }} / {{ listing.photos|length }}</figcaption>{% endif %}
  </figure>
  {% endfor %}
</div>

<section>
  <h1>{{ listing.title }}</h1>
  <p class="secondary">{{ listing.city_name }} · Placa termina en {{ listing.plate_last_digit }}</p>
  <p class="price">
    {{ asking_price }}
    {% if listing.status == "sold" %}<span class="tag">Vendido</span>
    {% elif listing.status == "offerAccepted" %}<span class="tag">Con oferta aceptada</span>
    {% elif listing.is_in_showroom %}<span class="tag brand">En la vitrina</span>
    {% elif listing.price_rating == "good" %}<span class="tag success">Buen precio</span>
    {% elif listing.price_rating == "fair" %}<span class="tag">Precio justo</span>
    {% endif %}
  </p>
  {% if listing.bid_count %}
  <p class="secondary bids">
    {% include "sharing/icon.html" with name="gavel" %}
    <span><strong>{{ top_bid_amount }}</strong> mejor oferta · {{ listing.bid_count }} oferta{{ listing.bid_count|pluralize }}</span>
  </p>
  {% endif %}
</section>

{% if listing.price_rating == "suspicious" %}
<section class="notice warning">
  {% include "sharing/icon.html" with name="triangle-alert" %}
  <p><strong>Precio demasiado bajo</strong> Está muy por debajo de la guía de precios, una señal común de estafa. No pagues nada para separarlo.</p>
</section>
{% endif %}

<ul class="specs">
  <li>{% include "sharing/icon.html" with name="gauge" %}<strong>{{ km }}</strong> km</li>
  <li>{% include "sharing/icon.html" with name="cog" %}<strong>{% if listing.transmission == "manual" %}Mecánica{% else %}Automática{% endif %}</strong> caja</li>
  <li>{% include "sharing/icon.html" with name="user-round" %}<strong>{{ listing.owner_count }}</strong> dueño{{ listing.owner_count|pluralize }}</li>
  <li>{% include "sharing/icon.html" with name="shield-check" %}<strong>{{ listing.accident_count }}</strong> choque{{ listing.accident_count|pluralize }}</li>
</ul>

{% if papers %}
<section>
  <h2>Papeles</h2>
  <p class="secondary">Según quien vende. Confírmalo antes de pagar.</p>
  <ul class="papers">
    {% for paper in papers %}
    <li class="tag {{ paper.is_clear|yesno:'success,caution' }}">
      {% include "sharing/icon.html" with name=paper.is_clear|yesno:"check,triangle-alert" %}{{ paper.label }}
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

{% if listing.description %}
<section>
  <h2>Descripción</h2>
  <p class="description">{{ listing.description }}</p>
</section>
{% endif %}

<section class="notice">
  {% include "sharing/icon.html" with name="shield-check" %}
  <p><strong>Compra con menos riesgo</strong> En Trato ofertas sin mostrar tu nombre ni tu teléfono. Nunca pagues antes de ver el vehículo.</p>
</section>
{% endblock %}

{% block action %}<a class="button" href="trato://listings/{{ listing.id }}">Abrir en Trato</a>{% endblock %}
