from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

DEALER_OFFERS_AVAILABLE = NotificationTemplate(
    category=Category.LISTINGS,
    title=LocalizedText(
        es="Ya puedes recibir ofertas de concesionarios", en="You can now receive dealer offers"
    ),
    body=LocalizedText(
        es="Tu {vehicle} cumplió 60 días publicado. Actívalas en Trato, sin compromiso.",
        en="Your {vehicle} has been listed for 60 days. Turn them on in Trato, with no obligation.",
    ),
    needs_answer=True,
)
NEW_DEALER_VEHICLE = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nuevo vehículo para ofertar", en="New vehicle open to offers"),
    body=LocalizedText(
        es="Un {vehicle} en {city} recibe ofertas de concesionarios.",
        en="A {vehicle} in {city} is taking dealer offers.",
    ),
)
NEW_DEALER_OFFER = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Un concesionario ofrece {amount}", en="A dealer offers {amount}"),
    body=LocalizedText(
        es="La oferta por tu {vehicle} vale hasta el {valid_until:%d/%m/%Y}. Revísala en Trato.",
        en="The offer on your {vehicle} is valid until {valid_until:%Y-%m-%d}. Review it in Trato.",
    ),
    needs_answer=True,
)
DEALER_OFFER_WITHDRAWN = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Un concesionario retiró su oferta", en="A dealer withdrew its offer"),
    body=LocalizedText(
        es="La oferta de {amount} por tu {vehicle} ya no está vigente.",
        en="The offer of {amount} on your {vehicle} is no longer open.",
    ),
)

DEALER_OFFER_DECLINED = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Tu oferta no fue elegida", en="Your offer was not chosen"),
    body=LocalizedText(
        es="Tu oferta por el {vehicle} ya no está vigente.",
        en="Your offer on the {vehicle} is no longer open.",
    ),
)
