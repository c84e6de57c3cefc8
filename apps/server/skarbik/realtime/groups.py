"""Names of the channel layer's groups."""

from uuid import UUID


def get_class_group(class_id: UUID) -> str:
    return f"class.{class_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"
