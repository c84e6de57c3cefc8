from django.core.management import call_command

from skarbik.classes.models import Child


def test_children_stored_without_a_version_get_the_first(committed_school):
    call_command("migrate", "classes", "0001", verbosity=0)

    call_command("migrate", "classes", verbosity=0)

    assert list(Child.objects.order_by("name").values_list("name", "version")) == [
        ("Antoni Bąk", 1),
        ("Łucja Górska", 1),
        ("Zofia Kowalska", 1),
    ]
