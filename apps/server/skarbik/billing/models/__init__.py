from skarbik.billing.models.dues import (
    AddedBy,
    Charge,
    Due,
    DueMode,
    DueParticipant,
    DueStatus,
    Installment,
)
from skarbik.billing.models.incomes import Income
from skarbik.billing.models.payments import Allocation, Claim, Payment, PaymentMethod, PaymentState
from skarbik.billing.models.refunds import Refund, RefundKind

__all__ = [
    "AddedBy",
    "Allocation",
    "Charge",
    "Claim",
    "Due",
    "DueMode",
    "DueParticipant",
    "DueStatus",
    "Income",
    "Installment",
    "Payment",
    "PaymentMethod",
    "PaymentState",
    "Refund",
    "RefundKind",
]
