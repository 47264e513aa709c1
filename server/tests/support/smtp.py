"""A loopback SMTP server that keeps the messages it receives."""

import asyncio
import email
import email.policy
import re
from contextlib import asynccontextmanager, closing


@asynccontextmanager
async def run_smtp_server(ssl_context=None):
    messages = []

    async def handle_connection(reader, writer):
        with closing(writer):
            writer.write(b"220 ready\r\n")
            while command := (await reader.readline()).upper():
                if command.startswith(b"DATA"):
                    writer.write(b"354 continue\r\n")
                    content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                    messages.append(email.message_from_bytes(content, policy=email.policy.default))
                writer.write(b"221 closing\r\n" if command.startswith(b"QUIT") else b"250 ok\r\n")

    async with await asyncio.start_server(
        handle_connection, "127.0.0.1", 0, ssl=ssl_context
    ) as server:
        yield server.sockets[0].getsockname()[1], messages


def extract_code(message):
    return re.search(r"\b[0-9]{6}\b", message.get_content())[0]
