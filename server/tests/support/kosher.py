from shamash.core.database import open_session
from shamash.kosher.imports import replace_list
from shamash.kosher.listings import Authority, Listing
from shamash.kosher.tasks import publish_imported_lists


def build_listing(product_id="n1", **fields):
    listing = Listing(product_id, None, "Tea", "Sample Leaf", "pareve", "certified", None)
    return listing._replace(**fields)


async def publish_list(listings, authority=Authority.OU):
    async with open_session() as session:
        await replace_list(session, authority, listings)
    return await publish_imported_lists()


async def fetch_page(client, **params):
    response = await client.get("/kosher/dataset", params=params)
    return response.raise_for_status().json()


async def fetch_all_pages(client, **params):
    pages = [await fetch_page(client, **params)]
    while pages[-1]["nextCursor"]:
        pages.append(await fetch_page(client, cursor=pages[-1]["nextCursor"]))
    return pages
