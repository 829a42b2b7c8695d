from django.urls import path

from trato.credit.api import advisor, applicant, operator

urlpatterns = [
    path("credit/lenders", applicant.LenderListView.as_view()),
    path("credit/applications", applicant.ApplicationCollectionView.as_view()),
    path("credit/applications/<uuid:application_id>", applicant.ApplicationDetailView.as_view()),
    path(
        "credit/applications/<uuid:application_id>/cancel",
        applicant.ApplicationCancelView.as_view(),
    ),
    path("lender-responses/<uuid:response_id>", advisor.AdvisorResponseView.as_view()),
    path("lender-responses/<uuid:response_id>/reply", applicant.ResponseReplyView.as_view()),
    path("lender-responses/<uuid:response_id>/choose", applicant.ResponseChooseView.as_view()),
    path("advisor/lender-responses", advisor.AdvisorQueueView.as_view()),
    path("advisor/lender-responses/counts", advisor.AdvisorQueueCountsView.as_view()),
    path("operator/lender-deliveries", operator.LenderDeliveryListView.as_view()),
]
