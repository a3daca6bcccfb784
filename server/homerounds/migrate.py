from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "homerounds:migrations")
    return config


def upgrade_schema(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def prepare_database(database_url: str) -> None:
    """Make the database at `database_url` ready to serve. Running it again changes nothing."""
    upgrade_schema(database_url)
