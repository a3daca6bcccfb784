"""Address autocomplete, with the centre of the ZIP code for an address that the data lacks."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.places.candidates import AddressRow, select_by_prefix, select_by_words
from homerounds.places.geometry import Position, ZipArea
from homerounds.places.models import GeocodePrecision, Postcode
from homerounds.places.query import AddressQuery, list_word_orders, parse_query, split_bare_unit
from homerounds.places.ranking import Grade, Match, match_address
from homerounds.places.schemas import Place

MAX_PLACE_COUNT = 8

SELECT_ZIP_AREA = select(Postcode.city, Postcode.region, Postcode.lat, Postcode.lng).where(
    Postcode.code == bindparam("code")
)


async def find_zip_area(session: AsyncSession, *, postcode: str) -> ZipArea | None:
    if not postcode:
        return None
    row = (await session.execute(SELECT_ZIP_AREA, {"code": postcode})).first()
    return ZipArea(row.city, row.region, Position(row.lat, row.lng)) if row else None


async def find_matches(
    session: AsyncSession, *, words: list[str], postcode: str = "", area: ZipArea | None = None
) -> list[Match]:
    """Return the best match of each address, best first."""
    word_orders = list_word_orders(words)

    def match_addresses(addresses: list[AddressRow]) -> list[Match]:
        return [
            match
            for address in addresses
            for order in word_orders
            if (match := match_address(address, words=order, postcode=postcode, area=area))
        ]

    matches = match_addresses(
        await select_by_prefix(session, word_orders=word_orders, postcode=postcode)
    )
    if has_exact_match(matches):
        matches = [match for match in matches if match.grade is not Grade.SIMILAR]
    elif sum(match.grade is Grade.PARTIAL for match in matches) < MAX_PLACE_COUNT:
        matches += match_addresses(await select_by_words(session, words=words, postcode=postcode))

    best_matches: dict[AddressRow, Match] = {}
    for match in sorted(matches):
        best_matches.setdefault(match.address, match)
    return list(best_matches.values())


def build_address_place(address: AddressRow, query: AddressQuery) -> Place:
    parts = [address.street_line, address.city, f"{address.region} {address.postcode}".strip()]
    return Place(
        label=", ".join(filter(None, parts)),
        lat=address.lat,
        lng=address.lng,
        geocode_precision=GeocodePrecision.ADDRESS,
        address_unit=query.unit,
    )


def build_postcode_place(centre: Position, query: AddressQuery) -> Place:
    return Place(
        label=query.text,
        lat=centre.lat,
        lng=centre.lng,
        geocode_precision=GeocodePrecision.POSTCODE,
        address_unit=query.unit,
    )


def has_exact_match(matches: list[Match]) -> bool:
    return any(match.grade is Grade.EXACT for match in matches)


def build_address_places(matches: list[Match], query: AddressQuery) -> list[Place]:
    return [build_address_place(match.address, query) for match in matches[:MAX_PLACE_COUNT]]


async def find_bare_unit_places(
    session: AsyncSession, *, query: AddressQuery, area: ZipArea | None
) -> list[Place]:
    """Return the listed addresses that `query` names exactly if its bare number is a unit."""
    if (split := split_bare_unit(query)) is None:
        return []
    unit_query, street_key = split
    matches = await find_matches(
        session, words=unit_query.words, postcode=query.postcode, area=area
    )
    exact_matches = [
        match
        for match in matches
        if match.grade is Grade.EXACT and match.address.street_key == street_key
    ]
    return build_address_places(exact_matches, unit_query)


async def find_places(session: AsyncSession, *, typed_text: str) -> list[Place]:
    query = parse_query(typed_text)
    if not query.words:
        return []

    if query.postcode and not any(word.isdigit() for word in query.words):
        # In "Ventura Blvd 12345", the five digits may be the house number.
        matches = await find_matches(session, words=[query.postcode, *query.words])
        if has_exact_match(matches):
            return build_address_places(matches, query)

    area = await find_zip_area(session, postcode=query.postcode)
    matches = await find_matches(session, words=query.words, postcode=query.postcode, area=area)
    if all(match.grade is Grade.SIMILAR for match in matches) and (
        places := await find_bare_unit_places(session, query=query, area=area)
    ):
        return places

    places = build_address_places(matches, query)
    if area and not has_exact_match(matches):
        # The typed address precedes any address that contradicts it.
        partial_count = sum(match.grade is Grade.PARTIAL for match in matches)
        fallback = build_postcode_place(area.centre, query)
        places.insert(min(partial_count, MAX_PLACE_COUNT - 1), fallback)
    return places[:MAX_PLACE_COUNT]
