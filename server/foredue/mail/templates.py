"""Renders plain-text mail from the catalogues in `locales/`."""

import tomllib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from foredue.schemas import Language


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    unsubscribe_url: str | None = None


@cache
def load_catalogue(language: Language) -> dict[str, dict[str, str]]:
    return tomllib.loads(
        (files("foredue.mail") / "locales" / f"{language}.toml").read_text("utf-8")
    )


def render_mail(template_name: str, recipient: str, language: Language, **values: str) -> Mail:
    """Only the body takes `values`, so users' text never reaches a header."""
    template = load_catalogue(language)[template_name]
    return Mail(recipient, template["subject"], template["body"].format(**values))
