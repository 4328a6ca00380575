"""Renders the page's steps from `templates/` and the catalogues in `locales/`."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Literal

from fastapi.responses import HTMLResponse

from foredue.pages.rendering import render_page
from foredue.schemas import Language

Step = Literal["email", "code", "done"]


@cache
def read_resource(path: str) -> str:
    return files("foredue.deletion_page").joinpath(path).read_text("utf-8")


def load_catalogue(language: Language) -> dict[str, str]:
    return tomllib.loads(read_resource(f"locales/{language}.toml"))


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
    return render_page(read_resource(f"templates/{step}.html"), language, values, status_code)
