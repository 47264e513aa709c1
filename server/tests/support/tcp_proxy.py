import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)


class TcpProxy:
    """A loopback proxy to the service at `url`. Stopping it looks like an outage of the service."""

    def __init__(self, url, default_port):
        self.target = urlsplit(url)
        self.target_port = self.target.port or default_port
        self.port = 0
        self.writers = []

    @property
    def url(self):
        credentials, separator, _ = self.target.netloc.rpartition("@")
        return self.target._replace(
            netloc=f"{credentials}{separator}127.0.0.1:{self.port}"
        ).geturl()

    async def forward_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(self.target.hostname, self.target_port)
        self.writers += [client_writer, writer]
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))

    async def start(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()
        for writer in self.writers:
            writer.close()
