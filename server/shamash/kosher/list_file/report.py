import json

from shamash.core.clock import get_current_time
from shamash.kosher.list_file.reader import ParsedList
from shamash.kosher.listings import Authority
from shamash.kosher.products import merge_listings


def format_json_report(parsed: ParsedList, authority: Authority) -> str:
    """Return `{products, errors}`, without the listings of the other authorities."""
    today = get_current_time().date()
    products = ",".join(
        merge_listings({authority: listing}, today).model_dump_json(ensure_ascii=True)
        for listing in parsed.listings
    )
    errors = [{"rowNumber": error.row_number, "message": error.message} for error in parsed.errors]
    return f'{{"products":[{products}],"errors":{json.dumps(errors)}}}'
