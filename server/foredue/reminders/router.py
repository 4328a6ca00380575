from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from foredue.auth.dependencies import CurrentCaller
from foredue.dependencies import AppSettings, Database
from foredue.item_events.texts import load_catalogue
from foredue.pages.rendering import PageLanguage, render_page
from foredue.reminders import preferences
from foredue.reminders.preferences import UNSUBSCRIBE_PATH
from foredue.reminders.schemas import ReminderDevice
from foredue.schemas import Language

router = APIRouter(tags=["reminders"])

# Without `action`, the form posts to the page's own address, which holds the token.
QUESTION_TEMPLATE = (
    '<h1>$title</h1><p>$question</p><form method="post"><button>$button</button></form>'
)
MESSAGE_TEMPLATE = "<h1>$title</h1><p>$message</p>"


@router.put("/reminders/device", status_code=204)
async def update_reminder_device(body: ReminderDevice, db: Database, caller: CurrentCaller) -> None:
    """Reports this phone's time zone and notification permission, which decide reminder mail."""
    await preferences.update_device(db, caller, body)


@router.get(UNSUBSCRIBE_PATH, include_in_schema=False)
async def show_unsubscribe_page(
    db: Database, settings: AppSettings, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    """Only asks, because mail scanners open links."""
    user = await preferences.find_subscriber(db, settings, token)
    if user is None:
        return render_message("invalid", language, status_code=404)
    return render_page(QUESTION_TEMPLATE, user.locale, load_catalogue(user.locale)["unsubscribe"])


@router.post(UNSUBSCRIBE_PATH, include_in_schema=False)
async def unsubscribe_user(
    db: Database, settings: AppSettings, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    """Serves the page's button, and a mail client's one-click request (RFC 8058)."""
    user = await preferences.find_subscriber(db, settings, token)
    if user is None:
        return render_message("invalid", language, status_code=404)
    await preferences.unsubscribe_user(db, user)
    return render_message("done", user.locale)


def render_message(key: str, language: Language, status_code: int = 200) -> HTMLResponse:
    texts = load_catalogue(language)["unsubscribe"]
    values = {"title": texts[f"{key}_title"], "message": texts[key]}
    return render_page(MESSAGE_TEMPLATE, language, values, status_code)
