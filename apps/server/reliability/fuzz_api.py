"""Sends valid and invalid requests that Schemathesis generates from openapi.yaml, as each role.

Run `python -m reliability.fuzz_api`. A 5xx status or a response outside the schema fails it.
"""

import os
import re
import sys
from argparse import ArgumentParser
from collections import Counter
from random import Random
from typing import Any
from uuid import UUID

import django
import hypothesis
import schemathesis
from django.conf import settings
from schemathesis import APIOperation, Case, GenerationMode, Response
from schemathesis.errors import FailureGroup

from dev.database import get_database_name
from dev.sandbox import create_environment, run_api
from dev.settings import BASE_DIR
from reliability.client import TIMEOUT_SECONDS, Client, sign_in
from reliability.fuzz_scenarios import Scenarios
from reliability.fuzz_values import RealValues

# The subjects of test logins. The treasurer is last, and alone gets far with most writes.
OTHER_SUBJECTS = ["newcomer", "teacher", "twins-parent"]
OTHER_ROLE_CASE_COUNT = 4
CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These can end the caller's access, so they run last and in this order.
FINAL_OPERATIONS = [
    "DELETE /classes/{classId}/members/{membershipId}",
    "POST /classes/{classId}/leave",
    "PATCH /classes/{classId}/members/{membershipId}",
    "DELETE /classes/{classId}",
    "DELETE /me",
    "POST /auth/logout",
]
REMOVAL_PATTERN = re.compile(r"^DELETE|/(void|undo|cancel\w*|close|reject|withdraw|deactivate)$")

Operation = APIOperation[Any, Any, Any, Any]


def get_rank(operation: Operation) -> int:
    """Writes come first, so that reads render what they stored. Removals follow the reads."""
    if operation.label in FINAL_OPERATIONS:
        return 3 + FINAL_OPERATIONS.index(operation.label)
    if REMOVAL_PATTERN.search(operation.label):
        return 2
    return 1 if operation.label.startswith("GET") else 0


def generate_cases(
    operation: Operation, *, mode: GenerationMode, case_count: int, seed: int
) -> list[Case[Any]]:
    cases = []
    # RealValues fills the path in. Fixing it here spends the cases on the query and the body.
    path_parameters = dict.fromkeys(re.findall(r"{(\w+)}", operation.path), str(UUID(int=0)))

    @hypothesis.seed(seed)
    @hypothesis.settings(
        max_examples=case_count,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode, path_parameters=path_parameters, headers={}))
    def collect_case(case: Case[Any]) -> None:
        cases.append(case)

    collect_case()
    return cases


def list_cases(operation: Operation, *, case_count: int, seed: int) -> list[Case[Any]]:
    if not operation.body and not operation.query:
        # Each copy is sent with other ids in its path.
        return [operation.Case()] * (case_count // 3 + 1)
    return [
        case
        for mode in GenerationMode
        for case in generate_cases(operation, mode=mode, case_count=case_count, seed=seed)
    ]


class Fuzzer:
    def __init__(self, operations: list[Operation], values: RealValues) -> None:
        self.operations_by_label = {operation.label: operation for operation in operations}
        self.values = values
        self.status_counts: Counter[int] = Counter()
        self.successful_labels: set[str] = set()
        self.failure_counts: Counter[str] = Counter()

    def send_generated_case(self, template: Case[Any], client: Client) -> None:
        path_parameters, record = self.values.build_path_parameters(template.path)
        case = template.operation.Case(
            path_parameters=path_parameters,
            query=self.values.replace_values(template.query, record=record),
            body=self.values.replace_values(template.body, record=record),
            media_type=template.media_type,
        )
        self.send_case(case, client)

    def send_valid_request(
        self, client: Client, label: str, body: Any, path_parameters: dict[str, str]
    ) -> None:
        options = {} if body is None else {"body": body}
        case = self.operations_by_label[label].Case(path_parameters=path_parameters, **options)
        response = self.send_case(case, client)
        if response.status_code >= 300:
            raise RuntimeError(f"{label} answered {response.status_code}: {response.text}")

    def send_case(self, case: Case[Any], client: Client) -> Response:
        headers = client.headers | {"Idempotency-Key": str(self.values.generate_id())}
        response = case.call(
            client.url, headers=headers, timeout=TIMEOUT_SECONDS, allow_redirects=False
        )
        self.status_counts[response.status_code] += 1
        if response.status_code < 300:
            self.successful_labels.add(case.operation.label)
        try:
            checks = [getattr(schemathesis.checks, name) for name in CHECK_NAMES]
            case.validate_response(response, checks=checks)
        except FailureGroup as failures:
            if case.operation.label not in self.failure_counts:
                print(f"FAILED {case.operation.label}\n{failures.message}", flush=True)
            self.failure_counts[case.operation.label] += 1
        return response


def fuzz_api(url: str, *, case_count: int, seed: int, pattern: str) -> int:
    """Return the number of failed requests."""
    schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
    operations = [schema[path][method] for path in schema for method in schema[path]]
    other_clients = [Client(url), *(sign_in(url, subject) for subject in OTHER_SUBJECTS)]
    treasurer = sign_in(url, "treasurer")
    random = Random(seed)
    values = RealValues(class_id=UUID(treasurer.fetch_class_id()), random=random)
    fuzzer = Fuzzer(operations, values)
    Scenarios(url, fuzzer.send_valid_request).run_all()

    operations = [operation for operation in operations if re.search(pattern, operation.label)]
    for operation in sorted(operations, key=get_rank):
        cases = list_cases(operation, case_count=case_count, seed=seed)
        for client in other_clients:
            for case in random.choices(cases, k=OTHER_ROLE_CASE_COUNT):
                fuzzer.send_generated_case(case, client)
        for case in cases:
            fuzzer.send_generated_case(case, treasurer)

    print(f"{fuzzer.status_counts.total()} requests: {dict(sorted(fuzzer.status_counts.items()))}")
    refused_labels = {operation.label for operation in operations} - fuzzer.successful_labels
    print(f"{len(operations) - len(refused_labels)} of {len(operations)} operations answered 2xx")
    for label in sorted(refused_labels):
        print(f"  only refusals: {label}")
    return fuzzer.failure_counts.total()


if __name__ == "__main__":
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--cases", type=int, default=15, help="per operation, valid and invalid")
    parser.add_argument("--only", default="", help="a regular expression for 'METHOD /path'")
    arguments = parser.parse_args()

    with create_environment() as environment, run_api(environment) as api_url:
        # RealValues reads the sandbox's database through the models.
        os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
        settings.DATABASES["default"]["NAME"] = get_database_name(environment["DATABASE_URL"])
        django.setup()
        failure_count = fuzz_api(
            api_url, case_count=arguments.cases, seed=arguments.seed, pattern=arguments.only
        )
    if failure_count:
        sys.exit(f"{failure_count} requests failed")
