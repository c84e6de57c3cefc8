"""Settings of Django REST framework and of the OpenAPI file."""

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["skarbik.api.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["skarbik.api.parsers.JsonObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["skarbik.api.renderers.CamelCaseRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "skarbik.api.schema.ApiSchema",
    "EXCEPTION_HANDLER": "skarbik.api.errors.handle_exception",
    "DATE_INPUT_FORMATS": ["%Y-%m-%d"],
    # uvicorn resolves the client's address from the proxies it trusts; headers are not read again.
    "NUM_PROXIES": 0,
    "DEFAULT_THROTTLE_RATES": {
        # Per address: above what a whole class signing in from one school network needs.
        "sign_in": "300/min",
        "invitation_code": "30/hour",
        "upload": "300/hour",
        "mail": "100/day",
    },
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Skarbik API",
    "DESCRIPTION": "Amounts are integer grosze. Dates are calendar days in Europe/Warsaw.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "DISABLE_DOCSTRING_DESCRIPTIONS": True,
    # Without the enum hook, choices stay inline and need no globally unique names.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields"
    ],
    "APPEND_COMPONENTS": {
        "schemas": {
            "Error": {
                "type": "object",
                "required": ["code", "message", "fields"],
                "properties": {
                    "code": {"type": "string"},
                    "message": {"type": "string"},
                    "fields": {"type": "object", "additionalProperties": {"type": "string"}},
                },
            }
        }
    },
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
