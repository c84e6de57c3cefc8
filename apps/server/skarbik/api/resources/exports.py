from uuid import UUID

from django.http import HttpResponse
from django.urls import path
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from skarbik.api.fields import DayField
from skarbik.api.resources.reports import ReportYearQuerySerializer
from skarbik.api.serializers import Serializer, parse_query
from skarbik.api.views import ClassView, DownloadView
from skarbik.classes.access import can_see_dues, can_see_expenses, is_treasurer
from skarbik.reports.documents import (
    Document,
    export_child_statement,
    export_class_report,
    export_ledger,
    export_payment_slip,
)

PDF_MIME = "application/pdf"
XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PDF_RESPONSES = {(200, PDF_MIME): OpenApiTypes.BINARY}


class ClassReportQuerySerializer(ReportYearQuerySerializer):
    start_date = DayField(required=False)
    end_date = DayField(required=False)


class PaymentSlipQuerySerializer(Serializer):
    due_id = serializers.UUIDField(required=False)


def respond_with_document(document: Document, *, mime: str) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=True, filename=document.file_name)
    headers = {"Content-Disposition": disposition, "Cache-Control": "no-store"}
    return HttpResponse(document.content, content_type=mime, headers=headers)


class ClassReportView(DownloadView, ClassView):
    access = {"GET": can_see_expenses}

    @extend_schema(parameters=[ClassReportQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, class_id: UUID) -> HttpResponse:
        query = parse_query(ClassReportQuerySerializer, request)
        document = export_class_report(self.membership.school_class, **query)
        return respond_with_document(document, mime=PDF_MIME)


class LedgerExportView(DownloadView, ClassView):
    access = {"GET": is_treasurer}

    @extend_schema(responses={(200, XLSX_MIME): OpenApiTypes.BINARY})
    def get(self, request: Request, class_id: UUID) -> HttpResponse:
        return respond_with_document(export_ledger(self.membership.school_class), mime=XLSX_MIME)


class ChildStatementView(DownloadView, ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=PDF_RESPONSES)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> HttpResponse:
        document = export_child_statement(membership=self.membership, child_id=child_id)
        return respond_with_document(document, mime=PDF_MIME)


class PaymentSlipView(DownloadView, ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(parameters=[PaymentSlipQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> HttpResponse:
        query = parse_query(PaymentSlipQuerySerializer, request)
        document = export_payment_slip(membership=self.membership, child_id=child_id, **query)
        return respond_with_document(document, mime=PDF_MIME)


CLASS_PATH = "classes/<uuid:class_id>"

urlpatterns = [
    path(f"{CLASS_PATH}/reports/class-report", ClassReportView.as_view()),
    path(f"{CLASS_PATH}/reports/ledger", LedgerExportView.as_view()),
    path(f"{CLASS_PATH}/children/<uuid:child_id>/statement", ChildStatementView.as_view()),
    path(f"{CLASS_PATH}/children/<uuid:child_id>/payment-slip", PaymentSlipView.as_view()),
]
