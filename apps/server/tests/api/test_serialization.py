import json
from types import SimpleNamespace

from rest_framework import serializers

from skarbik.api.renderers import CamelCaseRenderer
from skarbik.api.serializers import Serializer


class ReaderSerializer(Serializer):
    reader = serializers.SerializerMethodField()

    def get_reader(self, instance):
        return self.context["reader"]


class NestingSerializer(Serializer):
    single = ReaderSerializer()
    many = ReaderSerializer(many=True)
    listed = serializers.ListField(child=ReaderSerializer())


def test_nested_serializers_read_the_context_of_their_own_root():
    instance = {"single": {}, "many": [{}], "listed": [{}]}
    first = NestingSerializer(instance, context={"reader": "first"})
    second = NestingSerializer(instance, context={"reader": "second"})

    assert [first.data, second.data] == [
        {"single": {"reader": name}, "many": [{"reader": name}], "listed": [{"reader": name}]}
        for name in ["first", "second"]
    ]


def test_renderer_converts_nested_keys_and_leaves_values():
    data = [{"due_lines": [{"child_id": "snake_case"}], "fields": {"payments.0.child_id": None}}]

    assert json.loads(CamelCaseRenderer().render(data)) == [
        {"dueLines": [{"childId": "snake_case"}], "fields": {"payments.0.childId": None}}
    ]


def test_renderer_gives_no_body_for_no_data():
    assert CamelCaseRenderer().render(None) == b""


class OwnerSerializer(Serializer):
    name = serializers.CharField(source="owner.name", allow_null=True)


def test_nullable_source_across_a_missing_relation_is_null():
    assert OwnerSerializer(SimpleNamespace(owner=None)).data == {"name": None}
