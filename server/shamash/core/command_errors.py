class CommandError(Exception):
    """Ends a command with this message on standard error and exit status 1, without a traceback."""
