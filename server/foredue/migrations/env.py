from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select
from sqlmodel import SQLModel

from foredue.config import DatabaseSettings
from foredue.database import build_driver_url

# Importing a model registers its table.
for models_path in Path(__file__).parents[1].glob("*/models.py"):
    import_module(f"foredue.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Several hosts may migrate at once during a deployment.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrate"))))
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
