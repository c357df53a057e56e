from enum import StrEnum


class ReviewType(StrEnum):
    BOARD = "board"
    PROJECT = "project"
    TOPIC = "topic"


class Cadence(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"


class ReviewStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"
