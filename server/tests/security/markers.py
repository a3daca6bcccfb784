"""Patient data that is easy to find wherever it leaks."""

from tests.visits.helpers import build_request_body

TEXT_MARKER = "qzmarker"
MARKED_FIELDS = {
    "patientName": f"Ż{TEXT_MARKER} Ø{TEXT_MARKER}",
    "patientPhone": "+12025550163",
    "address": f"1418 {TEXT_MARKER} St NE, Washington, DC 20017",
    "addressUnit": TEXT_MARKER,
    "lat": 38.943217,
    "lng": -77.031239,
    "accessNotes": TEXT_MARKER,
    "notes": TEXT_MARKER,
}
MARKERS = [TEXT_MARKER, "Ż", "Ø", "2025550163", "38.9432", "77.0312"]


def build_marked_request(**overrides):
    return build_request_body(**MARKED_FIELDS | overrides)


def find_markers(text, markers=MARKERS):
    return [marker for marker in markers if marker.lower() in text.lower()]
