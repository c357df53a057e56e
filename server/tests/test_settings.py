import pytest
from pydantic import ValidationError

from riskdeck.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://riskdeck:hunter2@db.example.com/riskdeck",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_PORT": "587",
    "SMTP_FROM": "riskdeck@example.com",
    "PUBLIC_URL": "https://riskdeck.example.com/",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_mail_is_encrypted_by_default():
    assert Settings().smtp_security == "starttls"


def test_public_url_loses_trailing_slash():
    assert Settings().public_url == "https://riskdeck.example.com"


def test_sender_can_have_a_display_name(monkeypatch):
    monkeypatch.setenv("SMTP_FROM", '"Risk, Acme" <risk@example.com>')

    assert Settings().smtp_from == '"Risk, Acme" <risk@example.com>'


@pytest.mark.parametrize("sender", ["Riskdeck", "a@example.com, b@example.com"])
def test_sender_must_be_one_address(monkeypatch, sender):
    monkeypatch.setenv("SMTP_FROM", sender)

    with pytest.raises(ValidationError, match="expected one address"):
        Settings()


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_is_named_without_printing_others(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert "example.com" not in str(error.value)
