"""The base class and column types shared by every table model."""

from enum import StrEnum

from pydantic.alias_generators import to_snake
from sqlalchemy import Enum, MetaData
from sqlmodel import SQLModel


class TableModel(SQLModel):
    # Deterministic constraint names let a later migration refer to them.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a PostgreSQL enum type that stores the values of `enum_class`, not its names."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )
