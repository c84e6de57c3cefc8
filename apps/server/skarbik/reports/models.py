from django.db import models

from skarbik.classes.models import CLASS_LABEL_MAX_LENGTH, SchoolClass
from skarbik.common.models import BaseModel


class PastSchoolYear(BaseModel):
    """A finished period of the class's one ledger. The next period starts after `end_date`."""

    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="past_years", db_index=False
    )
    name = models.CharField(max_length=7)
    label = models.CharField(max_length=CLASS_LABEL_MAX_LENGTH)
    end_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["school_class", "name"], name="past_year_unique")
        ]
