"""A message to a plate's claimant names the plate alone, never the other listing's vehicle."""

from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_REPORT = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nuevo reporte", en="New report"),
    body=LocalizedText(
        es="La publicación de un {vehicle} espera tu revisión.",
        en="The listing of a {vehicle} is waiting for your review.",
    ),
    needs_answer=True,
)
REPORT_DISMISSED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Revisamos tu reporte", en="We reviewed your report"),
    body=LocalizedText(
        es="No tomamos medidas sobre el {vehicle}. Motivo: {reason}",
        en="We took no action on the {vehicle}. Reason: {reason}",
    ),
)
REPORT_UPHELD = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Gracias por tu reporte", en="Thank you for your report"),
    body=LocalizedText(
        es="Tomamos medidas sobre la publicación del {vehicle}.",
        en="We took action on the listing of the {vehicle}.",
    ),
)
CLAIM_DISMISSED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="No aprobamos tu reclamo", en="Your claim was not approved"),
    body=LocalizedText(es="Placa {plate}. Motivo: {reason}", en="Plate {plate}. Reason: {reason}"),
    needs_answer=True,
)
CLAIM_UPHELD = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Ya puedes publicar tu placa", en="You can now publish your plate"),
    body=LocalizedText(
        es="Retiramos la publicación que usaba la placa {plate}.",
        en="We removed the listing that used the plate {plate}.",
    ),
    needs_answer=True,
)
LISTING_TAKEN_DOWN = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Retiramos tu publicación", en="We took down your listing"),
    body=LocalizedText(es="{vehicle}. Motivo: {reason}", en="{vehicle}. Reason: {reason}"),
    needs_answer=True,
)
ACCOUNT_SUSPENDED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Suspendimos tu cuenta", en="We suspended your account"),
    body=LocalizedText(
        es="Retiramos tus publicaciones y tus ofertas. Motivo: {reason}",
        en="We removed your listings and your bids. Reason: {reason}",
    ),
    needs_answer=True,
)
SUSPENSION_LIFTED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Tu cuenta está activa de nuevo", en="Your account is active again"),
    body=LocalizedText(
        es="Ya puedes volver a publicar, ofertar y preguntar.",
        en="You can publish, bid and ask again.",
    ),
    needs_answer=True,
)
