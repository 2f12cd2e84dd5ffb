from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kkachi.database import Base


def test_migrations_create_the_schema_of_the_models(resources):
    with resources.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []
