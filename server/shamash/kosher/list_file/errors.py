class ListFileError(Exception):
    """The file cannot be read from `row_number` on."""

    def __init__(self, message: str, row_number: int = 1) -> None:
        super().__init__(message)
        self.row_number = row_number


class InvalidRowError(ValueError):
    """One row is rejected; the following rows can still be read."""
