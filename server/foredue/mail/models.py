from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from foredue.database import get_current_time


class QueuedMail(SQLModel, table=True):
    __tablename__ = "queued_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The user whose action caused the mail; the body may name them.
    actor_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE")
    recipient: str
    subject: str
    body: str
    unsubscribe_url: str | None = None
    attempts: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
