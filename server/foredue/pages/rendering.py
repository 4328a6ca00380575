"""The layout and the language of the few web pages that the server has."""

import html
import re
from collections.abc import Mapping
from functools import cache
from importlib.resources import files
from string import Template
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from foredue.schemas import Language

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)


async def select_language(accept_language: Annotated[str, Header()] = "") -> Language:
    """Return the first supported language. Browsers list them in order of preference."""
    codes = re.findall(r"(?:^|,)\s*([a-z]+)", accept_language.lower())
    return next((Language(code) for code in codes if code in set(Language)), Language.EN)


PageLanguage = Annotated[Language, Depends(select_language)]


@cache
def load_layout() -> Template:
    return Template(files("foredue.pages").joinpath("layout.html").read_text("utf-8"))


def render_page(
    template: str, language: Language, values: Mapping[str, str], status_code: int = 200
) -> HTMLResponse:
    """Fill the `$name` placeholders of `template` with escaped `values`, which include `title`."""
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    content = Template(template).substitute(escaped_values)
    page = load_layout().substitute(escaped_values, language=language, content=content)
    return HTMLResponse(page, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
