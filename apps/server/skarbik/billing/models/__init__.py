from skarbik.billing.models.dues import (
    AddedBy,
    Charge,
    Due,
    DueMode,
    DueParticipant,
    DueStatus,
    Installment,
)
from skarbik.billing.models.payments import Allocation, Claim, Payment, PaymentMethod, PaymentState

__all__ = [
    "AddedBy",
    "Allocation",
    "Charge",
    "Claim",
    "Due",
    "DueMode",
    "DueParticipant",
    "DueStatus",
    "Installment",
    "Payment",
    "PaymentMethod",
    "PaymentState",
]
