from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

CONSIGNMENT_REQUESTED = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nueva solicitud de consignación", en="New consignment request"),
    body=LocalizedText(
        es="Un {vehicle} espera tu revisión para entrar a la vitrina.",
        en="A {vehicle} is waiting for your review to enter the showroom.",
    ),
    needs_answer=True,
)
CONSIGNMENT_CANCELLED = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Un vehículo salió de la vitrina", en="A vehicle left the showroom"),
    body=LocalizedText(
        es="Se canceló la consignación del {vehicle}.",
        en="The consignment of the {vehicle} was cancelled.",
    ),
)
CONSIGNMENT_APPROVED = NotificationTemplate(
    category=Category.LISTINGS,
    title=LocalizedText(es="Tu vehículo entró a la vitrina", en="Your vehicle is in the showroom"),
    body=LocalizedText(
        es="Aprobamos la consignación de tu {vehicle}. Desde ahora atendemos a los compradores.",
        en="We approved the consignment of your {vehicle}. We deal with buyers from now on.",
    ),
    needs_answer=True,
)
CONSIGNMENT_REJECTED = NotificationTemplate(
    category=Category.LISTINGS,
    title=LocalizedText(es="No aprobamos la consignación", en="Consignment not approved"),
    body=LocalizedText(
        es="Tu {vehicle} no entró a la vitrina. Mira el motivo en Trato.",
        en="Your {vehicle} did not enter the showroom. See the reason in Trato.",
    ),
    needs_answer=True,
)
CONSIGNMENT_REMOVED = NotificationTemplate(
    category=Category.LISTINGS,
    title=LocalizedText(es="Tu vehículo salió de la vitrina", en="Your vehicle left the showroom"),
    body=LocalizedText(
        es="Tu {vehicle} vuelve a ser una publicación normal. Mira el motivo en Trato.",
        en="Your {vehicle} is an ordinary listing again. See the reason in Trato.",
    ),
    needs_answer=True,
)
CONSIGNMENT_SOLD = NotificationTemplate(
    category=Category.LISTINGS,
    title=LocalizedText(es="¡Vendimos tu vehículo!", en="We sold your vehicle!"),
    body=LocalizedText(
        es="Tu {vehicle} se vendió en {amount}.", en="Your {vehicle} sold for {amount}."
    ),
    needs_answer=True,
)
