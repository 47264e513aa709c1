"""The middleware and the error body, exercised through routes that exist only here."""

import json

import httpx2
import pytest
from fastapi import APIRouter, Request

from shamash.account.models import User
from shamash.app import create_app
from shamash.core.dependencies import DatabaseSession
from shamash.core.errors import ApiError, NotFoundError
from shamash.core.language import Language
from shamash.core.request_limits import DEFAULT_MAX_BODY_BYTES, limit_body_size
from shamash.core.schemas import RequestSchema
from tests.support.records import read_user_data

UPLOAD_MAX_BYTES = 4 * DEFAULT_MAX_BODY_BYTES

router = APIRouter(prefix="/test")


class Lines(RequestSchema):
    text_lines: list[str]


@router.post("/lines")
async def echo_lines(body: Lines) -> Lines:
    return body


@router.post("/upload")
@limit_body_size(UPLOAD_MAX_BYTES)
async def count_uploaded_bytes(request: Request) -> int:
    return sum([len(chunk) async for chunk in request.stream()])


@router.get("/crash")
async def raise_unexpected_error() -> None:
    raise RuntimeError("private detail")


@router.post("/write-then-refuse")
async def write_then_refuse(session: DatabaseSession) -> None:
    session.add(User())
    await session.flush()
    raise NotFoundError


@router.post("/fail-on-commit")
async def fail_on_commit(session: DatabaseSession) -> None:
    session.add_all([User(email_hash="duplicate"), User(email_hash="duplicate")])


@pytest.fixture(scope="module")
def test_app():
    app = create_app()
    app.include_router(router)
    return app


@pytest.fixture
def client(test_app, database):
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(test_app), base_url="http://api.test")


async def generate_chunks(total_bytes):
    for _ in range(total_bytes // 1024):
        yield b" " * 1024


def list_error_classes(base_class=ApiError):
    descendants = [
        item for child in base_class.__subclasses__() for item in list_error_classes(child)
    ]
    return [base_class, *descendants] if hasattr(base_class, "code") else descendants


@pytest.mark.parametrize(
    ("method", "url", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("GET", "/docs", 404, "not_found"),
        ("PUT", "/health", 405, "method_not_allowed"),
        ("GET", "/health?q=%00", 422, "invalid_request"),
        ("POST", "/test/lines", 422, "invalid_request"),
        ("GET", "/test/crash", 500, "internal_error"),
    ],
)
async def test_every_failure_has_the_one_error_body(
    method, url, expected_status, expected_code, client
):
    response = await client.request(method, url)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert set(response.json()) == {"code", "message"}


async def test_an_unexpected_error_reveals_no_detail(client):
    assert "private detail" not in (await client.get("/test/crash")).text


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [("fr-CA,en;q=0.5", Language.FR), ("de, HE;q=0.8", Language.HE), ("de", Language.EN)],
)
async def test_the_message_follows_accept_language(header, expected_language, client):
    response = await client.get("/unknown", headers={"Accept-Language": header})

    assert response.json()["message"] == NotFoundError.message.translate(expected_language)


def test_every_error_has_its_own_code(test_app):
    codes = [error_class.code for error_class in list_error_classes()]

    assert sorted(codes) == sorted(set(codes))


@pytest.mark.parametrize("url", ["/health", "/profile", "/unknown", "/test/crash"])
async def test_every_response_has_the_security_headers(url, client):
    headers = (await client.get(url)).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


@pytest.mark.parametrize(
    ("text", "expected_status"), [("שלום 🕯️", 200), ("a\x00", 422), ("\ud800", 422)]
)
async def test_only_storable_text_is_accepted(text, expected_status, client):
    response = await client.post(
        "/test/lines",
        content=json.dumps({"textLines": [text]}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == expected_status


async def test_a_chunked_body_over_the_default_limit_gets_413(client):
    response = await client.post("/test/lines", content=generate_chunks(2 * DEFAULT_MAX_BODY_BYTES))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1024, 413)])
async def test_a_route_can_have_its_own_limit(extra_bytes, expected_status, client):
    body = generate_chunks(UPLOAD_MAX_BYTES + extra_bytes)

    assert (await client.post("/test/upload", content=body)).status_code == expected_status


async def test_a_refused_request_writes_nothing(client):
    await client.post("/test/write-then-refuse")

    assert (await read_user_data())["users"] == []


async def test_a_failed_commit_is_not_acknowledged(client):
    assert (await client.post("/test/fail-on-commit")).status_code == 409
