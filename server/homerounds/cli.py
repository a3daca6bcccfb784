import json
from pathlib import Path

import typer

from homerounds.main import create_api
from homerounds.migrate import prepare_database
from homerounds.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to date."""
    prepare_database(str(DatabaseSettings().database_url))
    typer.echo("The database is up to date.")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
