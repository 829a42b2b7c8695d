from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_APPLICATION = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nueva solicitud de crédito", en="New credit application"),
    body=LocalizedText(
        es="Solicitan {amount} a {term_months} meses. Revísala en Trato.",
        en="{amount} over {term_months} months is requested. Review it in Trato.",
    ),
    needs_answer=True,
)
APPLICANT_REPLIED = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Respondieron tu pregunta", en="Your question was answered"),
    body=LocalizedText(
        es="La solicitud de {amount} tiene información nueva. Revísala en Trato.",
        en="The application for {amount} has new information. Review it in Trato.",
    ),
    needs_answer=True,
)
APPROVAL_CHOSEN = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Eligieron tu aprobación", en="Your approval was chosen"),
    body=LocalizedText(
        es="Eligieron el crédito de {amount}. Abre Trato para contactar a la persona.",
        en="The loan of {amount} was chosen. Open Trato to contact the applicant.",
    ),
    needs_answer=True,
)
APPLICATION_CANCELLED = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Cancelaron una solicitud", en="An application was cancelled"),
    body=LocalizedText(
        es="La solicitud de {amount} fue cancelada y sus datos ya no se pueden consultar.",
        en="The application for {amount} was cancelled and its data is no longer available.",
    ),
)
APPLICATION_EXPIRED = NotificationTemplate(
    category=Category.CREDIT,
    title=LocalizedText(es="Tu solicitud venció", en="Your application expired"),
    body=LocalizedText(
        es="Pasaron 30 días sin novedades. Puedes enviar una nueva cuando quieras.",
        en="30 days passed with no activity. You can send a new one whenever you like.",
    ),
)
LENDER_DEACTIVATED = NotificationTemplate(
    category=Category.CREDIT,
    title=LocalizedText(es="{lender} ya no está en Trato", en="{lender} is no longer on Trato"),
    body=LocalizedText(
        es="Esta entidad no responderá tu solicitud.",
        en="This lender will not answer your application.",
    ),
)

# LenderResponse status -> what the applicant is told.
LENDER_ANSWERS = {
    "reviewing": NotificationTemplate(
        category=Category.CREDIT,
        title=LocalizedText(
            es="{lender} está estudiando tu solicitud", en="{lender} is reviewing your application"
        ),
        body=LocalizedText(
            es="Ya tienes quién te asesore. Mira sus datos en Trato.",
            en="You have an advisor. See their details in Trato.",
        ),
    ),
    "needsInfo": NotificationTemplate(
        category=Category.CREDIT,
        title=LocalizedText(es="{lender} necesita más datos", en="{lender} needs more information"),
        body=LocalizedText(
            es="Responde en Trato para que tu solicitud siga adelante.",
            en="Reply in Trato to keep your application moving.",
        ),
        needs_answer=True,
    ),
    "approved": NotificationTemplate(
        category=Category.CREDIT,
        title=LocalizedText(es="¡{lender} aprobó tu crédito!", en="{lender} approved your loan!"),
        body=LocalizedText(
            es="Mira las condiciones en Trato. Nadie debe pedirte dinero para desembolsarlo.",
            en="See the terms in Trato. Nobody should ask you for money to release it.",
        ),
        needs_answer=True,
    ),
    "rejected": NotificationTemplate(
        category=Category.CREDIT,
        title=LocalizedText(
            es="{lender} no aprobó tu solicitud", en="{lender} rejected your application"
        ),
        body=LocalizedText(es="Mira su respuesta en Trato.", en="See the answer in Trato."),
        needs_answer=True,
    ),
}
