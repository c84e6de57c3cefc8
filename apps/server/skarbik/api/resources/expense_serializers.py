from rest_framework import serializers

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField, SchoolYearField
from skarbik.api.pagination import PageQuerySerializer, PageSerializer
from skarbik.api.resources.files import AttachmentSerializer, FileKeysField
from skarbik.api.serializers import Serializer
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.expenses.models import EXPENSE_TITLE_MAX_LENGTH, ExpenseCategory


class ExpenseDescriptionSerializer(Serializer):
    title = LineField(max_length=EXPENSE_TITLE_MAX_LENGTH)
    category = serializers.ChoiceField(ExpenseCategory.choices)
    note = LineField(max_length=NOTE_MAX_LENGTH, required=False, allow_blank=True)
    event_id = serializers.UUIDField(required=False, allow_null=True)
    file_keys = FileKeysField(required=False)


class ExpenseInputSerializer(ExpenseDescriptionSerializer):
    id = ClientIdField()
    amount = AmountField()
    date = DayField()


class ExpenseUpdateSerializer(ExpenseDescriptionSerializer):
    version = serializers.IntegerField()
    title = LineField(max_length=EXPENSE_TITLE_MAX_LENGTH, required=False)
    category = serializers.ChoiceField(ExpenseCategory.choices, required=False)


class ExpenseQuerySerializer(PageQuerySerializer):
    search = LineField(max_length=EXPENSE_TITLE_MAX_LENGTH, allow_blank=True, default="")
    category = serializers.ChoiceField(ExpenseCategory.choices, required=False)
    event_id = serializers.UUIDField(required=False)
    school_year = SchoolYearField(required=False)


class ExpenseEventSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class ExpenseSerializer(Serializer):
    id = serializers.UUIDField(source="expense.id")
    title = serializers.CharField(source="expense.title")
    amount = serializers.IntegerField(source="expense.amount")
    date = serializers.DateField(source="expense.date")
    category = serializers.ChoiceField(ExpenseCategory.choices, source="expense.category")
    event = ExpenseEventSerializer(source="expense.event", allow_null=True)
    voided = serializers.BooleanField(source="expense.voided")
    attachments = AttachmentSerializer(many=True)


class ExpenseDetailSerializer(ExpenseSerializer):
    note = serializers.CharField(source="expense.note")
    void_reason = serializers.CharField(source="expense.void_reason")
    version = serializers.IntegerField(source="expense.version")
    created_at = serializers.DateTimeField(source="expense.created_at")
    created_by_name = serializers.CharField(source="expense.created_by.display_name")


class ExpenseCategoryTotalSerializer(Serializer):
    category = serializers.ChoiceField(ExpenseCategory.choices)
    amount = serializers.IntegerField()


class ExpenseMonthTotalSerializer(Serializer):
    month = serializers.DateField(help_text="The first day of the month.")
    amount = serializers.IntegerField()


class ExpenseSummarySerializer(Serializer):
    balance = serializers.IntegerField()
    school_years = serializers.ListField(child=serializers.CharField())
    spent_amount = serializers.IntegerField(source="totals.spent_amount")
    categories = ExpenseCategoryTotalSerializer(source="totals.categories", many=True)
    months = ExpenseMonthTotalSerializer(source="totals.months", many=True)


class ExpensePageSerializer(PageSerializer):
    results = ExpenseSerializer(many=True)
    summary = ExpenseSummarySerializer(allow_null=True, help_text="Null after the first page.")
