import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shamash.kosher import downloads
from tests.support.kosher import build_listing, fetch_all_pages, fetch_page, publish_list

THREE_LISTINGS = [build_listing("n1"), build_listing("n2"), build_listing("n3")]


@pytest.fixture(autouse=True)
def small_pages(monkeypatch):
    monkeypatch.setattr(downloads, "PAGE_SIZE", 2)


def get_product_ids(page):
    return [product["id"] for product in page["products"]]


def apply_pages(product_by_id, pages):
    result = {} if pages[0]["isFull"] else dict(product_by_id)
    for page in pages:
        result.update({product["id"]: product for product in page["products"]})
        for product_id in page["removedIds"]:
            result.pop(product_id, None)
    return result


async def test_reports_no_lists_before_the_first_version(client):
    page = await fetch_page(client)

    assert (page["version"], page["lists"], page["products"]) == (0, [], [])


async def test_splits_a_full_download_into_pages(client):
    await publish_list(THREE_LISTINGS)

    pages = await fetch_all_pages(client)

    assert [get_product_ids(page) for page in pages] == [["n1", "n2"], ["n3"]]
    assert [page["changeCount"] for page in pages] == [3, 3]


async def test_delta_holds_only_changes_and_removals(client):
    since = await publish_list(THREE_LISTINGS)
    await publish_list([build_listing("n1"), build_listing("n2", status="not_kosher")])

    page = await fetch_page(client, since=since)

    assert (page["isFull"], get_product_ids(page), page["removedIds"]) == (False, ["n2"], ["n3"])


@pytest.mark.parametrize("since", [0, 7, 10**30])
async def test_unknown_version_gets_a_full_download(client, since):
    await publish_list([build_listing("n1")])

    page = await fetch_page(client, since=since)

    assert (page["isFull"], get_product_ids(page)) == (True, ["n1"])


async def test_cursor_stays_on_its_version(client):
    version = await publish_list(THREE_LISTINGS)
    cursor = (await fetch_page(client))["nextCursor"]
    await publish_list([build_listing("n4")])

    page = await fetch_page(client, cursor=cursor)

    assert (page["version"], get_product_ids(page)) == (version, ["n3"])


@pytest.mark.parametrize(("cursor", "expected_status"), [("0.7.3.n1", 410), ("abc", 422)])
async def test_refuses_an_unusable_cursor(client, cursor, expected_status):
    response = await client.get("/kosher/dataset", params={"cursor": cursor})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
async def test_compresses_when_the_client_accepts_gzip(client, accepted, expected_encoding):
    response = await client.get("/kosher/dataset", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["version"] == 0


status_by_id = st.dictionaries(
    st.sampled_from(["n1", "n2", "n3", "n4", "n5"]), st.sampled_from(["certified", "not_kosher"])
)


# Examples share the database on purpose: the property holds after any history.
@settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(steps=st.lists(st.tuples(status_by_id, st.booleans()), min_size=1, max_size=4))
async def test_any_sequence_of_deltas_equals_a_full_download(client, steps):
    product_by_id, version = {}, 0
    for statuses, is_downloaded in steps:
        await publish_list([build_listing(key, status=value) for key, value in statuses.items()])
        if is_downloaded:
            pages = await fetch_all_pages(client, since=version)
            product_by_id, version = apply_pages(product_by_id, pages), pages[0]["version"]

    product_by_id = apply_pages(product_by_id, await fetch_all_pages(client, since=version))

    assert product_by_id == apply_pages({}, await fetch_all_pages(client))
    assert product_by_id.keys() == steps[-1][0].keys()
