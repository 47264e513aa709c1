"""Import and publish the fictional kosher lists, unless the database already has a list."""

import sys
from pathlib import Path

from sqlalchemy import select

from shamash.core.database import open_session
from shamash.core.runtime import run_async
from shamash.kosher.imports import replace_list
from shamash.kosher.list_file.reader import read_list_file
from shamash.kosher.listings import Authority
from shamash.kosher.models import KosherList
from shamash.kosher.versions import build_version

SAMPLE_DIRECTORY = Path(__file__).parent / "kosher"


async def load_samples() -> None:
    async with open_session() as session:
        if await session.scalar(select(KosherList).limit(1)):
            return
        for authority in Authority:
            path = SAMPLE_DIRECTORY / f"{authority}.csv"
            parsed = read_list_file(path)
            if parsed.errors:
                sys.exit(f"{path} has rejected rows: {parsed.errors}")
            await replace_list(session, authority, parsed.listings)
        await build_version(session)
    print("Imported the sample kosher lists.")


if __name__ == "__main__":
    run_async(load_samples())
