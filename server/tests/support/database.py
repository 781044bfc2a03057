import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

ADMIN_URL = os.environ.get("TEST_DATABASE_URL") or os.environ.get("DATABASE_URL") or "postgresql:///postgres"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server at ADMIN_URL, and drop it afterwards."""
    name = f"landside_test_{uuid4().hex}"
    url = make_url(ADMIN_URL).set(drivername="postgresql")
    with psycopg.connect(url.set(database="postgres").render_as_string(False), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            yield url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
