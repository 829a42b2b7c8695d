from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_BID = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Nueva oferta de {amount}", en="New bid of {amount}"),
    body=LocalizedText(
        es="El Oferente #{bidder_number} ofertó por tu {vehicle}. Acéptala o recházala en Trato.",
        en="Bidder #{bidder_number} bid on your {vehicle}. Accept or decline it in Trato.",
    ),
    needs_answer=True,
)
OUTBID = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Superaron tu oferta", en="You were outbid"),
    body=LocalizedText(
        es="La mejor oferta por el {vehicle} ahora es de {amount}.",
        en="The highest bid on the {vehicle} is now {amount}.",
    ),
    needs_answer=True,
)
BID_LIMIT_REACHED = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Las ofertas llegaron al tope", en="Bids have reached the limit"),
    body=LocalizedText(
        es="Nadie puede ofertar más por tu {vehicle}. Acepta una oferta o sube el precio.",
        en="Nobody can bid higher on your {vehicle}. Accept a bid or raise the asking price.",
    ),
    needs_answer=True,
)
BID_DECLINED = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Tu oferta no fue aceptada", en="Your bid was declined"),
    body=LocalizedText(
        es="Tu oferta por el {vehicle} ya no está vigente.",
        en="Your bid on the {vehicle} is no longer open.",
    ),
)
OFFER_ACCEPTED = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(es="¡Aceptaron tu oferta!", en="Your offer was accepted!"),
    body=LocalizedText(
        es="Hay trato por el {vehicle} en {amount}. Abre Trato para ver los datos de quien vende.",
        en="The {vehicle} is agreed at {amount}. Open Trato to see the seller's contacts.",
    ),
    needs_answer=True,
)
