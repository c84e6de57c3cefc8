from skarbik.accounts.identity.types import Credential, Identity, InvalidIdentityTokenError
from skarbik.accounts.models import AuthProvider


def verify_test_login(credential: Credential) -> Identity:
    """Accept `test-login:<subject>:<display name>`. Both buttons reach the same user."""
    match credential.identity_token.split(":"):
        case ["test-login", subject, display_name]:
            return Identity(
                provider=AuthProvider.GOOGLE,
                subject=subject,
                display_name=display_name,
                verified_email=f"{subject}@example.com",
            )
        case _:
            raise InvalidIdentityTokenError
