import sys

from shamash.cli import cli
from shamash.core.command_errors import CommandError

if __name__ == "__main__":
    try:
        cli(prog_name="python -m shamash")
    except CommandError as error:
        sys.exit(str(error))
