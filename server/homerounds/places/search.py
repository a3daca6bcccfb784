"""Address autocomplete, with the centre of the ZIP code for an address that the data lacks."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.places.candidates import AddressRow, select_by_prefix, select_by_words
from homerounds.places.geometry import Position
from homerounds.places.models import GeocodePrecision, Postcode
from homerounds.places.query import AddressQuery, list_word_orders, parse_query
from homerounds.places.ranking import Grade, Match, match_address
from homerounds.places.schemas import Place

MAX_PLACE_COUNT = 8

SELECT_CENTRE = select(Postcode.lat, Postcode.lng).where(Postcode.code == bindparam("code"))


async def find_centre(session: AsyncSession, *, postcode: str) -> Position | None:
    if not postcode:
        return None
    row = (await session.execute(SELECT_CENTRE, {"code": postcode})).first()
    return Position(*row) if row else None


async def find_matches(
    session: AsyncSession, *, words: list[str], postcode: str = "", centre: Position | None = None
) -> list[Match]:
    """Return the best match of each address, best first."""
    word_orders = list_word_orders(words)

    def match_addresses(addresses: list[AddressRow]) -> list[Match]:
        return [
            match
            for address in addresses
            for order in word_orders
            if (match := match_address(address, words=order, postcode=postcode, centre=centre))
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


async def find_places(session: AsyncSession, *, typed_text: str) -> list[Place]:
    query = parse_query(typed_text)
    if not query.words:
        return []

    if query.postcode and not any(word.isdigit() for word in query.words):
        # In "Ventura Blvd 12345", the five digits may be the house number.
        matches = await find_matches(session, words=[query.postcode, *query.words])
        if has_exact_match(matches):
            return [
                build_address_place(match.address, query) for match in matches[:MAX_PLACE_COUNT]
            ]

    centre = await find_centre(session, postcode=query.postcode)
    matches = await find_matches(session, words=query.words, postcode=query.postcode, centre=centre)
    places = [build_address_place(match.address, query) for match in matches[:MAX_PLACE_COUNT]]
    if centre and not has_exact_match(matches):
        # The typed address precedes any address that contradicts it.
        partial_count = sum(match.grade is Grade.PARTIAL for match in matches)
        places.insert(min(partial_count, MAX_PLACE_COUNT - 1), build_postcode_place(centre, query))
    return places[:MAX_PLACE_COUNT]
