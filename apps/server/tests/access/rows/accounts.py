from tests.access.row import Call, Row


def arrange_sign_in(school):
    return Call(data={"identityToken": "test-login:subject:Name", "nonce": "nonce"})


def arrange_profile_update(school):
    return Call(data={"language": "pl"})


ROWS = [
    Row("POST", "auth/apple", 200, 200, 200, arrange_sign_in, outsider=200, anonymous=200),
    Row("POST", "auth/google", 200, 200, 200, arrange_sign_in, outsider=200, anonymous=200),
    Row("POST", "auth/logout", 204, 204, 204, outsider=204),
    Row("GET", "me", 200, 200, 200, outsider=200),
    Row("PATCH", "me", 204, 204, 204, arrange_profile_update, outsider=204),
    Row("DELETE", "me", 409, 204, 204, outsider=409),
    Row("GET", "me/deletion-blockers", 200, 200, 200, outsider=200),
]
