from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

from homerounds.database import Base, build_engine_url
from homerounds.settings import DatabaseSettings

# Importing a feature's models adds their tables to Base.metadata.
for models_path in Path(__file__).parents[1].glob("*/models.py"):
    import_module(f"homerounds.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or str(DatabaseSettings().database_url)

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
