from enum import StrEnum


class Movement(StrEnum):
    ORTHODOX = "orthodox"
    CONSERVATIVE = "conservative"
    REFORM = "reform"
    RECONSTRUCTIONIST = "reconstructionist"
    OTHER = "other"
    UNSPECIFIED = "unspecified"
