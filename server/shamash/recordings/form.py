"""Reads a multipart form as it arrives. FastAPI's own parser would spool the audio unencrypted."""

from collections.abc import AsyncIterable, AsyncIterator

from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from shamash.core.errors import InvalidRequestError
from shamash.recordings.errors import TruncatedAudioError

AUDIO_FIELD = "audio"
MAX_PART_COUNT = 8
MAX_FIELD_BYTES = 256


class UploadForm:
    def __init__(self) -> None:
        self._fields: dict[str, bytes] = {}
        self._part_count = 0
        self._part_name = ""
        self._header_name = b""
        self._header_value = b""
        self._audio_chunks: list[bytes] = []
        self._is_complete = False

    async def stream_audio(
        self, content_type: str, body: AsyncIterable[bytes]
    ) -> AsyncIterator[bytes]:
        """Yield the content of the AUDIO_FIELD part of `body`."""
        boundary = parse_options_header(content_type)[1].get(b"boundary")
        if not boundary:
            raise InvalidRequestError
        try:
            parser = self._create_parser(boundary)
            async for body_chunk in body:
                parser.write(body_chunk)
                yield b"".join(self._audio_chunks)
                self._audio_chunks.clear()
        except FormParserError:
            raise InvalidRequestError from None
        if not self._is_complete:
            raise TruncatedAudioError

    def decode_fields(self) -> dict[str, str]:
        """Return the text fields. Call it once `stream_audio` is exhausted."""
        return {name: value.decode(errors="replace") for name, value in self._fields.items()}

    def _create_parser(self, boundary: bytes) -> MultipartParser:
        return MultipartParser(
            boundary,
            {
                "on_part_begin": self._begin_part,
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._end_header,
                "on_part_data": self._append_part_data,
                "on_end": self._end_form,
            },
        )

    def _begin_part(self) -> None:
        self._part_name = ""
        self._part_count += 1
        if self._part_count > MAX_PART_COUNT:
            raise InvalidRequestError

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            options = parse_options_header(self._header_value)[1]
            self._part_name = options.get(b"name", b"").decode("latin-1")
        self._header_name = self._header_value = b""

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == AUDIO_FIELD:
            self._audio_chunks.append(data[start:end])
            return
        value = self._fields.get(self._part_name, b"") + data[start:end]
        if len(value) > MAX_FIELD_BYTES:
            raise InvalidRequestError
        self._fields[self._part_name] = value

    def _end_form(self) -> None:
        self._is_complete = True
