"""Public address data, which every organisation shares. It holds nothing that users typed."""

from enum import StrEnum

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base


class GeocodePrecision(StrEnum):
    ADDRESS = "address"
    # The centre of the ZIP code, so distances to it are approximate.
    POSTCODE = "postcode"


# Queries repeat these expressions, so that PostgreSQL uses the indexes on them.
POSITION_SQL = "point(lng, lat)"
STREET_WORDS_SQL = "array_to_tsvector(string_to_array(street_key, ' '::text))"


class Address(Base):
    """A building. Missing text is the empty string."""

    __tablename__ = "addresses"
    __table_args__ = (
        Index("ix_addresses_position", text(POSITION_SQL), postgresql_using="gist"),
        Index("ix_addresses_street_words", text(STREET_WORDS_SQL), postgresql_using="gin"),
    )

    # Normalised text, such as "18 clary st" and "cambridge ma 02139". The C collation lets the
    # primary key answer prefix queries.
    street_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    locality_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    street_line: Mapped[str]
    city: Mapped[str]
    region: Mapped[str]
    postcode: Mapped[str]
    neighbourhood: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class Postcode(Base):
    """The centre of a ZIP code."""

    __tablename__ = "postcodes"
    __table_args__ = (Index("ix_postcodes_position", text(POSITION_SQL), postgresql_using="gist"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    region: Mapped[str]
    # False for the ZIP code of post office boxes or of a single organisation.
    has_street_delivery: Mapped[bool]
    lat: Mapped[float]
    lng: Mapped[float]
