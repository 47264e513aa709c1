"""Generates one answer from its context, and decides its notices and action. No database."""

from collections.abc import AsyncGenerator
from contextlib import aclosing

from shamash.chat.citations import CitationFilter
from shamash.chat.clock_times import filter_clock_times, remove_clock_times
from shamash.chat.emergencies import is_emergency
from shamash.chat.intents import detect_action, is_permission_question
from shamash.chat.prompt import AnswerContext, build_answer_prompt
from shamash.chat.schemas import AnswerAction, AnswerNotice, MessageSource
from shamash.chat.views import format_missing_views
from shamash.library.prose_references import has_unverified_reference
from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelOutputError

MAX_ANSWER_LENGTH = 20_000


class Answer:
    """Its attributes describe the text generated so far, so a stopped answer can be stored."""

    def __init__(self, context: AnswerContext) -> None:
        self.context = context
        self.text = ""
        self.sources: list[MessageSource] = []
        self._citations = CitationFilter(context.sources)

    @property
    def invalid_citation_count(self) -> int:
        return self._citations.invalid_citation_count

    async def generate_text(self, model: ModelClient) -> AsyncGenerator[str, None]:
        async with aclosing(model.stream_text(build_answer_prompt(self.context))) as reply:
            is_about_times = self.get_action() == AnswerAction.TIMES
            async for chunk in filter_clock_times(reply) if is_about_times else reply:
                yield self._append_chunk(chunk)
                if len(self.text) > MAX_ANSWER_LENGTH:
                    raise ModelOutputError(f"The reply exceeded {MAX_ANSWER_LENGTH} characters.")

        # The model's tag may reveal a question about times that its wording did not.
        if self.get_action() == AnswerAction.TIMES:
            self.text = remove_clock_times(self.text).lstrip()
        if not self.text and self.get_action() is None:
            raise ModelOutputError("The reply contained only tags or citations.")
        if self._is_urgent():
            return
        views = format_missing_views(self.text, self._citations.cited_sources, self.context)
        yield self._append_chunk(views)

    def get_action(self) -> AnswerAction | None:
        tagged_actions = (action for action in AnswerAction if action in self._citations.tags)
        return next(tagged_actions, None) or detect_action(self.context.question)

    def get_notices(self) -> list[AnswerNotice]:
        if self._is_urgent():
            return [AnswerNotice.EMERGENCY]

        question, tags = self.context.question, self._citations.tags
        cited = self._citations.cited_sources
        has_views = any(source.positions or source.movement for source in cited)
        # A model that cites nothing may still have ruled on the best match.
        is_ruling = any(
            s.is_practical_ruling or s.movement for s in cited or self.context.sources[:1]
        )
        conditions = {
            AnswerNotice.VIEWS_DIFFER: "differ" in tags or has_views,
            AnswerNotice.NO_SOURCE: not cited and self.text != "",
            AnswerNotice.UNVERIFIED_REFERENCE: has_unverified_reference(
                self.text, self.context.sources
            ),
            AnswerNotice.CONSULT_RABBI: (
                "ruling" in tags or is_ruling or is_permission_question(question)
            ),
        }
        return [notice for notice, applies in conditions.items() if applies]

    def _is_urgent(self) -> bool:
        """An urgent answer gets no other notice, because asking a rabbi would delay help.

        A model that rules without flagging an emergency has read the wording as a false alarm.
        The question keeps its emergency notice in that case too.
        """
        tags = self._citations.tags
        return "emergency" in tags or (is_emergency(self.context.question) and "ruling" not in tags)

    def _append_chunk(self, chunk: str) -> str:
        """Return the part of `chunk` that was added to `text`, which may be empty."""
        text = self._citations.filter_chunk(chunk)
        if not self.text:
            text = text.lstrip()
        newly_cited = self._citations.cited_sources[len(self.sources) :]
        self.sources += map(MessageSource.model_validate, newly_cited)
        self.text += text
        return text
