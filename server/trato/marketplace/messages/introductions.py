from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_INTRODUCTION = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nuevo trato", en="New introduction"),
    body=LocalizedText(
        es="Hay trato por un {vehicle}. Confirma que las partes se contacten.",
        en="A {vehicle} is agreed. Check that the parties get in touch.",
    ),
)

INTRODUCTION_FAILED = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(es="El trato no se concretó", en="The deal fell through"),
    body=LocalizedText(
        es="Se canceló el trato por el {vehicle}. No pagues ni entregues nada por este negocio.",
        en="The deal on the {vehicle} was cancelled. Do not pay or hand over anything for it.",
    ),
    needs_answer=True,
)
INTRODUCTION_CLOSED = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(es="Venta cerrada", en="Sale closed"),
    body=LocalizedText(
        es="El {vehicle} quedó vendido. Asegúrense de que el traspaso quede registrado.",
        en="The {vehicle} is sold. Make sure that the transfer gets registered.",
    ),
)
ID_NUMBER_SHARED = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(es="Te compartieron un documento", en="An ID number was shared with you"),
    body=LocalizedText(
        es="Ya puedes generar los documentos del {vehicle} con los datos de la otra parte.",
        en="You can now generate the documents for the {vehicle} with the other party's details.",
    ),
)
LISTING_REOPENED = NotificationTemplate(
    category=Category.BIDS,
    title=LocalizedText(es="Volvió a estar en venta", en="Back on sale"),
    body=LocalizedText(
        es="El {vehicle} está disponible otra vez. Si aún te interesa, haz una nueva oferta.",
        en="The {vehicle} is available again. If you still want it, place a new bid.",
    ),
    needs_answer=True,
)
TRANSFER_REMINDER = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(es="¿Ya quedó el traspaso?", en="Is the transfer registered?"),
    body=LocalizedText(
        es="Hasta que se registre el traspaso del {vehicle}, las multas y los impuestos le llegan "
        "a quien vende. Márcalo en Trato cuando aparezca en el RUNT.",
        en="Until the transfer of the {vehicle} is registered, fines and taxes go to the seller. "
        "Mark it in Trato once it shows in the RUNT.",
    ),
    needs_answer=True,
)
TRANSFER_REGISTERED = NotificationTemplate(
    category=Category.INTRODUCTIONS,
    title=LocalizedText(
        es="Marcaron el traspaso como registrado", en="The transfer was marked as registered"
    ),
    body=LocalizedText(
        es="Confirma en el RUNT que el {vehicle} ya figura a nombre de quien compró.",
        en="Check in the RUNT that the {vehicle} is now in the buyer's name.",
    ),
    needs_answer=True,
)
