import pytest

from shamash.core.database import get_database_url
from shamash.core.settings import Settings, SettingsError, load_settings
from tests.support.environment import ENCRYPTION_KEY


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:password@database/shamash"),
        ("REDIS_URL", "cache:6379"),
        ("JWT_SECRET", "short-secret"),
        ("HASH_SECRET", "short-secret"),
        ("ENCRYPTION_KEYS", "1:c2hvcnQ="),
        ("ENCRYPTION_KEYS", f"{ENCRYPTION_KEY},{ENCRYPTION_KEY}"),
        ("MODEL_BASE_URL", "model-host"),
        ("SMTP_SENDER", "Shamash"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_an_error_names_the_variable_and_hides_its_value(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as error:
        load_settings(Settings)

    assert value not in str(error.value)


@pytest.mark.parametrize("name", ["JWT_SECRET", "HASH_SECRET", "ENCRYPTION_KEYS", "MODEL_BASE_URL"])
def test_a_secret_or_an_address_has_no_default(name, monkeypatch):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_every_postgresql_scheme_selects_psycopg(scheme, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://user:p%40ss@database/shamash?sslmode=require")

    url = get_database_url()

    assert (url.drivername, url.password) == ("postgresql+psycopg", "p@ss")
    assert url.query == {"sslmode": "require"}
