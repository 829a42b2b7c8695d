from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

PRICE_DROP = NotificationTemplate(
    category=Category.FAVOURITES,
    title=LocalizedText(es="Bajó de precio un favorito", en="A favourite dropped in price"),
    body=LocalizedText(
        es="El {vehicle} pasó de {previous_price} a {price}.",
        en="The {vehicle} went from {previous_price} to {price}.",
    ),
)
