from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField
from skarbik.api.idempotency import idempotent
from skarbik.api.resources.event_serializers import (
    EventDetailSerializer,
    EventEditSerializer,
    EventFinancesSerializer,
    EventInputSerializer,
    EventQuerySerializer,
    EventSummarySerializer,
)
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input, parse_query
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.classes.access import is_member, is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT
from skarbik.events.selectors.event_detail import get_event_detail
from skarbik.events.selectors.events import get_event, list_events
from skarbik.events.services.events import create_event, delete_event, update_event
from skarbik.reports.event_finances import get_event_finances, list_refund_proposals
from skarbik.workflows.cancel_event import cancel_event
from skarbik.workflows.link_due import link_due_to_event


class RefundProposalSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    paid_amount = serializers.IntegerField()
    share_amount = serializers.IntegerField()
    refund_amount = serializers.IntegerField()


class CancellationPreviewSerializer(Serializer):
    finances = EventFinancesSerializer()
    refunds = RefundProposalSerializer(many=True)


class ExpenseShareSerializer(Serializer):
    child_id = serializers.UUIDField()
    amount = AmountField(min_value=0)


class EventCancellationSerializer(Serializer):
    shares = serializers.ListField(
        child=ExpenseShareSerializer(), max_length=MAX_CHILD_COUNT, required=False
    )


class DueEventLinkSerializer(Serializer):
    event_id = serializers.UUIDField(allow_null=True)


class EventListView(ClassView):
    access = {"GET": is_member, "POST": is_treasurer}

    @extend_schema(parameters=[EventQuerySerializer], responses=EventSummarySerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        query = parse_query(EventQuerySerializer, request)
        summaries = list_events(membership=self.membership, **query)
        return Response(EventSummarySerializer(summaries, many=True).data)

    @extend_schema(request=EventInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(EventInputSerializer, request.data)
        return respond_created(create_event(membership=self.membership, **values).id)


class EventDetailView(ClassView):
    access = {"GET": is_member, "PUT": is_treasurer, "DELETE": is_treasurer}

    @extend_schema(responses=EventDetailSerializer)
    def get(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        detail = get_event_detail(membership=self.membership, event_id=event_id)
        finances = get_event_finances(detail.event) if self.membership.is_treasurer else None
        return Response(EventDetailSerializer(vars(detail) | {"finances": finances}).data)

    @extend_schema(request=EventEditSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        values = parse_input(EventEditSerializer, request.data)
        update_event(membership=self.membership, event_id=event_id, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        delete_event(membership=self.membership, event_id=event_id)
        return respond_no_content()


class EventCancellationView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(responses=CancellationPreviewSerializer)
    def get(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        event = get_event(membership=self.membership, event_id=event_id)
        preview = {"finances": get_event_finances(event), "refunds": list_refund_proposals(event)}
        return Response(CancellationPreviewSerializer(preview).data)

    @extend_schema(request=EventCancellationSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        values = parse_input(EventCancellationSerializer, request.data)
        cancel_event(membership=self.membership, event_id=event_id, **values)
        return respond_no_content()


class DueEventLinkView(ClassView):
    access = {"PUT": is_treasurer}

    @extend_schema(request=DueEventLinkSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        values = parse_input(DueEventLinkSerializer, request.data)
        link_due_to_event(membership=self.membership, due_id=due_id, **values)
        return respond_no_content()


EVENTS_PATH = "classes/<uuid:class_id>/events"

urlpatterns = [
    path(EVENTS_PATH, EventListView.as_view()),
    path(f"{EVENTS_PATH}/<uuid:event_id>", EventDetailView.as_view()),
    path(f"{EVENTS_PATH}/<uuid:event_id>/cancellation", EventCancellationView.as_view()),
    path("classes/<uuid:class_id>/dues/<uuid:due_id>/event", DueEventLinkView.as_view()),
]
