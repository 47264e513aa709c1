import pytest

from shamash.library.dependencies import provide_library
from tests.support.chat import StubLibrary, build_request, post_question
from tests.support.scripted_model import model  # noqa: F401


@pytest.fixture
def library(app):
    stub = StubLibrary()
    app.dependency_overrides[provide_library] = lambda: stub
    yield stub
    del app.dependency_overrides[provide_library]


@pytest.fixture
def ask(client, model, library):  # noqa: F811
    """Returns a function that asks `text`, scripts the reply, and returns the stored answer."""

    async def ask_question(text="Why not drive?", reply="Because.", conversation_id=None):
        model.queue_stream(reply)
        events = await post_question(client, build_request(text, conversation_id))
        return events[-1]["message"]

    return ask_question
