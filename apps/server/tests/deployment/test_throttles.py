"""The configured rates against a whole class on one school network, which has one address."""

from tests.client import create_client
from tests.factories import make_invitation

# Two guardians for each of 60 children.
GUARDIAN_COUNT = 120


def sign_in_and_preview(index, code):
    client = create_client()
    credential = {"identityToken": f"test-login:guardian-{index}:Guardian"}
    token = client.post("/auth/google", credential).json()["token"]
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client.post("/invitations/preview", {"code": code}).status_code


def test_whole_class_signs_in_and_enters_a_code_from_one_address(school):
    code = make_invitation(school).code

    statuses = {sign_in_and_preview(index, code) for index in range(GUARDIAN_COUNT)}

    assert statuses == {200}
