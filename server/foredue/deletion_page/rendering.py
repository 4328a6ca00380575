"""Renders the page's steps from `templates/` and the catalogues in `locales/`."""

import html
import re
import tomllib
from functools import cache
from importlib.resources import files
from string import Template
from typing import Literal

from fastapi.responses import HTMLResponse

from foredue.schemas import Language

Step = Literal["email", "code", "done"]

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)


@cache
def read_resource(path: str) -> str:
    return files("foredue.deletion_page").joinpath(path).read_text("utf-8")


def load_catalogue(language: Language) -> dict[str, str]:
    return tomllib.loads(read_resource(f"locales/{language}.toml"))


def select_language(accept_language: str) -> Language:
    """Return the first supported language. Browsers list them in order of preference."""
    codes = re.findall(r"(?:^|,)\s*([a-z]+)", accept_language.lower())
    return next((Language(code) for code in codes if code in set(Language)), Language.EN)


def render_step(
    step: Step,
    language: Language,
    *,
    error_key: str | None = None,
    status_code: int = 200,
    **form_values: str,
) -> HTMLResponse:
    texts = load_catalogue(language)
    values = texts | form_values | {"error": texts[error_key] if error_key else ""}
    values["code_sent"] = texts["code_sent"].format(email=form_values.get("email"))
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    content = Template(read_resource(f"templates/{step}.html")).substitute(escaped_values)
    page = Template(read_resource("templates/layout.html")).substitute(
        escaped_values, language=language, content=content
    )
    return HTMLResponse(page, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
