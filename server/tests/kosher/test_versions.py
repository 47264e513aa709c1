import asyncio

from shamash.core.clock import get_current_time
from shamash.kosher.imports import replace_list
from shamash.kosher.listings import Authority
from shamash.kosher.tasks import publish_imported_lists
from tests.support.kosher import build_listing, fetch_page, publish_list


async def test_version_numbers_increase(database):
    assert await publish_list([build_listing()]) < await publish_list([build_listing()])


async def test_concurrent_builds_publish_an_import_once(session):
    await replace_list(session, Authority.OU, [build_listing()])
    await session.commit()

    numbers = await asyncio.gather(publish_imported_lists(), publish_imported_lists())

    assert numbers.count(None) == 1


async def test_an_unchanged_list_yields_an_empty_delta(client):
    since = await publish_list([build_listing()])
    await publish_list([build_listing()])

    assert (await fetch_page(client, since=since))["changeCount"] == 0


async def test_version_dates_each_imported_list(client):
    await publish_list([build_listing()], Authority.CONSISTORY)

    assert (await fetch_page(client))["lists"] == [
        {"authority": "consistory", "importedOn": get_current_time().date().isoformat()}
    ]


async def test_keeps_each_category_when_authorities_disagree(client):
    await publish_list([build_listing(category="pareve")], Authority.CONSISTORY)
    await publish_list([build_listing(category="dairy")], Authority.OU)

    [product] = (await fetch_page(client))["products"]

    assert product["category"] is None
    assert [(item["authority"], item["category"]) for item in product["certifications"]] == [
        ("ou", "dairy"),
        ("consistory", "pareve"),
    ]


async def test_withdrawal_by_one_authority_keeps_the_other_listing(client):
    await publish_list([build_listing()], Authority.CONSISTORY)
    since = await publish_list([build_listing()], Authority.OU)
    await publish_list([], Authority.OU)

    [product] = (await fetch_page(client, since=since))["products"]

    assert [item["authority"] for item in product["certifications"]] == ["consistory"]
