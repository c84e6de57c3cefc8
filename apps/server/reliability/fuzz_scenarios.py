"""Valid requests to the operations whose preconditions generated input seldom meets."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from reliability.client import Client, sign_in

AMOUNT = 35_00
# Each kind of proposal for the seeded class: exact, claimed, recorded, suggested and unmatched.
STATEMENT_ROWS = [
    "EWA KOWALSKA;D3 Zofia;35,00",
    "TOMASZ BĄK;D4 R2 Antoni;60,00",
    "KAROLINA MAZUR;D4 R2 Aleksander;60,00",
    "MARTA LIS;za dziewczynki;500,00",
    "FIRMA;Faktura 7;99,00",
]

# Takes a client, an operation's label, its body and its path parameters. Raises on a refusal.
SendRequest = Callable[[Client, str, Any, dict[str, str]], None]


class Scenarios:
    def __init__(self, url: str, send_request: SendRequest) -> None:
        self.url = url
        self.send_request = send_request
        self.treasurer = sign_in(url, "treasurer")
        self.class_id = self.treasurer.fetch_class_id()
        self.class_path = f"/classes/{self.class_id}"
        self.today = timezone.localdate().isoformat()

    def run_all(self) -> None:
        self.preview_statement()
        self.create_and_end_claims()
        self.withdraw_registration()
        self.delete_due()
        self.read_notification()
        self.apply_credit()
        self.confirm_handover()
        self.settle_and_delete_class()

    def post_checked(self, client: Client, path: str, body: Any = None, **ids: str) -> None:
        label = f"POST /classes/{{classId}}/{path}"
        self.send_request(client, label, body, {"classId": self.class_id} | ids)

    def build_parent_payment(self, parent: Client) -> dict[str, Any]:
        unpaid = parent.fetch_json("GET", f"{self.class_path}/dashboard")["familyInstallments"][0]
        return {
            "childId": unpaid["debts"][0]["childId"],
            "installmentIds": [unpaid["installment"]["id"]],
            "amount": AMOUNT,
        }

    def preview_statement(self) -> None:
        lines = ["Data;Nadawca;Tytuł;Kwota", *(f"{self.today};{row}" for row in STATEMENT_ROWS)]
        self.post_checked(self.treasurer, "statements/preview", {"file": "\n".join(lines).encode()})

    def create_and_end_claims(self) -> None:
        parent = sign_in(self.url, "parent")
        for client, decision, body in [
            (parent, "withdraw", None),
            (self.treasurer, "reject", {"reason": "Brak wpłaty"}),
        ]:
            claim_id = str(uuid4())
            claim = {
                "id": claim_id,
                "payments": [self.build_parent_payment(parent)],
                "date": self.today,
            }
            self.post_checked(parent, "claims", claim)
            self.post_checked(client, f"claims/{{claimId}}/{decision}", body, claimId=claim_id)

    def withdraw_registration(self) -> None:
        trip_id, registration_id = str(uuid4()), str(uuid4())
        start = (timezone.now() + timedelta(days=7)).isoformat()
        trip = {"id": trip_id, "type": "trip", "title": "Zoo", "start": start, "end": start}
        child_id = self.treasurer.fetch_json("GET", f"{self.class_path}/children")[0]["id"]
        sign_up = {"registrations": [{"id": registration_id, "childId": child_id}]}
        path = "events/{eventId}/registrations"
        self.post_checked(self.treasurer, "events", trip)
        self.post_checked(self.treasurer, path, sign_up, eventId=trip_id)
        self.post_checked(
            self.treasurer,
            f"{path}/{{registrationId}}/withdraw",
            eventId=trip_id,
            registrationId=registration_id,
        )

    def delete_due(self) -> None:
        due_id = str(uuid4())
        installments = [{"amount": AMOUNT, "dueDate": self.today}]
        due = {"id": due_id, "title": "Kino", "amountPerChild": AMOUNT, "deadline": self.today}
        self.post_checked(self.treasurer, "dues", due | {"installments": installments})
        ids = {"classId": self.class_id, "dueId": due_id}
        self.send_request(self.treasurer, "DELETE /classes/{classId}/dues/{dueId}", None, ids)

    def read_notification(self) -> None:
        notification = self.treasurer.fetch_json("GET", "/notifications")["results"][0]
        ids = {"notificationId": notification["id"]}
        self.send_request(self.treasurer, "POST /notifications/{notificationId}/read", None, ids)

    def apply_credit(self) -> None:
        payment = self.build_parent_payment(sign_in(self.url, "parent"))
        body = {
            "payments": [payment | {"installmentIds": []}],
            "date": self.today,
            "method": "cash",
        }
        self.post_checked(self.treasurer, "payments", body)
        self.post_checked(
            self.treasurer,
            "children/{childId}/apply-credit",
            {"installmentIds": payment["installmentIds"]},
            childId=payment["childId"],
        )

    def confirm_handover(self) -> None:
        tomorrow = timezone.localtime() + timedelta(days=1)
        handover = {
            "id": str(uuid4()),
            "payments": [self.build_parent_payment(sign_in(self.url, "parent"))],
            "date": tomorrow.date().isoformat(),
            "giverName": "Ewa Kowalska",
        }
        self.post_checked(self.treasurer, "handovers", handover)
        self.treasurer.send("POST", "/dev/clock", json={"now": tomorrow.isoformat()})
        self.post_checked(
            self.treasurer, "handovers/{handoverId}/confirm", handoverId=str(handover["id"])
        )
        self.treasurer.send("POST", "/dev/clock", json={"now": None})

    def settle_and_delete_class(self) -> None:
        """Uses a class of its own, so that the seeded one keeps its records."""
        treasurer = sign_in(self.url, "settling-treasurer")
        school_class = {
            "school": "SP 1",
            "label": "8A",
            "schoolYear": "2026/27",
            "startingBudget": AMOUNT,
            "bankAccount": "61109010140000071219812874",
            "accountHolder": "Ewa Lis",
            "children": [{"name": "Ola Lis"}],
        }
        class_id = treasurer.fetch_json("POST", "/classes", json=school_class)["id"]
        fingerprint = treasurer.fetch_json("GET", f"/classes/{class_id}/settlement")["fingerprint"]
        body = {"fingerprint": fingerprint, "method": "cash"}
        self.post_checked(treasurer, "settlement", body, classId=class_id)
        self.send_request(treasurer, "DELETE /classes/{classId}", None, {"classId": class_id})
        self.send_request(treasurer, "DELETE /me", None, {})
