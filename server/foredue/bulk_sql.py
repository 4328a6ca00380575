"""Helpers for statements that read or write many rows at once, without ORM objects."""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnClause,
    FromClause,
    Select,
    Table,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel

# Column values by name.
Row = dict[str, Any]
AnySelect = Select[*tuple[Any, ...]]


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def dump_rows(rows: Sequence[Row]) -> str:
    return to_json(rows).decode()


def read_json_rows(parameter_name: str, columns: Iterable[ColumnClause[Any]]) -> TableValuedAlias:
    """Return the rows of a parameter that `dump_rows` built. Other keys are ignored.

    One JSON parameter is several times faster than a parameter list or an array.
    """
    rows = func.json_to_recordset(cast(bindparam(parameter_name, type_=Text), JSON))
    typed_columns = (column(source.name, source.type) for source in columns)
    return rows.table_valued(*typed_columns).render_derived(with_types=True)


def insert_json_rows(table: Table, parameter_name: str) -> Insert:
    columns = [column for column in table.c if column is not table.autoincrement_column]
    # `*` keeps the statement under 4 kB, above which psycopg parses it again on every execution.
    rows: AnySelect = select(literal_column("*")).select_from(
        read_json_rows(parameter_name, columns)
    )
    return insert(table).from_select(columns, rows)


def look_up_per_row(statement: AnySelect) -> FromClause:
    """Run `statement`, which selects by primary key, once for each row to its left.

    The LIMIT stops the planner from flattening it into a join, whose plan would suit the average
    household and be quadratic for a large one.
    """
    return statement.limit(literal_column("1")).lateral()
