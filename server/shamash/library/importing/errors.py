from shamash.core.command_errors import CommandError


class LibraryImportError(CommandError):
    """The import cannot complete. The library in service is unchanged."""


class RefusedFileError(Exception):
    """One file is left out of the import, which continues with the others."""
