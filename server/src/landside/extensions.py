"""Flask extensions, bound to the app by `create_app`."""

from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata)


def connect_with_autocommit() -> Connection:
    """For a read that needs no transaction, which saves the round trips of BEGIN and COMMIT."""
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
