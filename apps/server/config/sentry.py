from typing import Any

import sentry_sdk


def configure_sentry(dsn: str) -> None:
    """Report errors with their stack traces, and with none of the data that was being handled."""
    sentry_sdk.init(
        dsn=dsn,
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "queues": False,
            "stack_frame_variables": False,
        },
        # Breadcrumbs and exception messages can quote input, such as a row that broke a constraint.
        max_breadcrumbs=0,
        before_send=remove_exception_messages,
    )


def remove_exception_messages(event: Any, hint: Any) -> Any:
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = ""
    return event
