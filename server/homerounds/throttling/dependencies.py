from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the client's IP address, or its /64 for IPv6, where one subscriber has a network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]
