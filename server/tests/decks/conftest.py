from tests.support.scripted_model import model  # noqa: F401
