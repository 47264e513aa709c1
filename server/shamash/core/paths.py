from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"
