"""Hebrew numerals, as used in references: 14 is יד."""

LETTER_VALUES = dict(
    zip(
        "אבגדהוזחטיכלמנסעפצקרשת",
        [*range(1, 10), *range(10, 100, 10), *range(100, 500, 100)],
        strict=True,
    )
)


def format_hebrew_numeral(number: int) -> str:
    numeral = ""
    for letter, value in reversed(LETTER_VALUES.items()):
        count, number = divmod(number, value)
        numeral += letter * count
    # 15 and 16 are written 9+6 and 9+7, because 10+5 and 10+6 spell a name of God.
    return numeral.replace("יה", "טו").replace("יו", "טז")


def parse_hebrew_numeral(numeral: str) -> int | None:
    """Return the value of `numeral`, or None when its letters do not form a numeral."""
    number = sum(LETTER_VALUES.get(letter, 0) for letter in numeral)
    return number if format_hebrew_numeral(number) == numeral else None
