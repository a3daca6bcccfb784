"""Keeps request data out of the log records of every logger, Uvicorn's and libraries' included."""

import logging
import traceback

# These log request lines, whose query strings hold patient names and addresses.
REQUEST_LOGGER_NAMES = {"uvicorn.access", "uvicorn.error"}
# After their first line, these print the repr of a task's exception or of an unserialisable value.
FIRST_LINE_LOGGER_NAMES = {"asyncio", "py.warnings"}


def configure_logging() -> None:
    logging.setLogRecordFactory(create_redacted_record)
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.captureWarnings(True)
    # At DEBUG and below, Uvicorn logs headers, query strings and WebSocket frames.
    logging.disable(logging.DEBUG)


def create_redacted_record(*args: object, **kwargs: object) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)  # type: ignore[arg-type]
    if isinstance(record.args, tuple):
        record.args = tuple(redact_argument(argument, record.name) for argument in record.args)
    if record.name in FIRST_LINE_LOGGER_NAMES:
        record.msg, record.args = record.getMessage().partition("\n")[0], ()
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1], set()).rstrip()
        record.exc_info = None
    return record


def redact_argument(argument: object, logger_name: str) -> object:
    if isinstance(argument, BaseException):
        return get_type_name(argument)
    if isinstance(argument, str) and logger_name in REQUEST_LOGGER_NAMES:
        return argument.partition("?")[0]
    return argument


def format_traceback(error: BaseException, visited_ids: set[int]) -> str:
    """Return the types and frames of `error`, its causes and its group's members.

    Messages are omitted: Pydantic's quote the input, and PostgreSQL's quote the failing row.
    """
    if id(error) in visited_ids:
        return ""
    visited_ids.add(id(error))
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    return "".join(
        [
            *(format_traceback(inner, visited_ids) for inner in (cause, *members) if inner),
            "Traceback (most recent call last):\n",
            *traceback.format_tb(error.__traceback__),
            f"{get_type_name(error)}\n",
        ]
    )


def get_type_name(error: BaseException) -> str:
    return f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
