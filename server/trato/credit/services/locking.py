from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from trato.credit.models import CreditApplication, LenderResponse


def lock_application(application_id: UUID) -> CreditApplication:
    """Lock the application's row and return it fresh. The lock also guards its responses."""
    applications = CreditApplication.objects.select_for_update(no_key=True)
    return get_object_or_404(applications, id=application_id)


def lock_response(responses: QuerySet[LenderResponse], response_id: UUID) -> LenderResponse:
    """Lock a response's application and return the response fresh, or 404 outside `responses`."""
    application = lock_application(get_object_or_404(responses, id=response_id).application_id)
    response = get_object_or_404(responses, id=response_id)
    response.application = application
    return response
