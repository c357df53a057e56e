from enum import StrEnum


class BuiltInKey(StrEnum):
    """The built-in libraries, in display order."""

    GENERAL_BUSINESS = "general_business"
    CYBERSECURITY = "cybersecurity"
    ENVIRONMENT = "environment"
    PANDEMIC = "pandemic"
    STARTUP = "startup"
    PROJECTS = "projects"
