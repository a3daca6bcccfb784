"""Draws the photo in the demo's record reply: a vitals sheet on a table."""

from PIL import Image, ImageDraw, ImageFont

from homerounds.records.photos import encode_jpeg

READINGS = {
    "Blood pressure": "128/78",
    "Pulse": "72",
    "Temperature": "98.2 F",
    "SpO2": "97%",
    "Respirations": "16",
    "Pain (0-10)": "2",
}
ROW_HEIGHT = 120


def draw_vitals_photo() -> bytes:
    image = Image.new("RGB", (900, 1200), "#B99B78")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((70, 80, 830, 1120), radius=10, fill="#FCFBF7")
    canvas.text((130, 190), "Vital signs", "#1E293B", ImageFont.load_default(64))
    font = ImageFont.load_default(44)
    for index, (label, value) in enumerate(READINGS.items()):
        top = 320 + index * ROW_HEIGHT
        canvas.line((130, top, 770, top), "#CBD5E1", width=3)
        canvas.text((130, top + ROW_HEIGHT / 2), label, "#475569", font, anchor="lm")
        canvas.text((770, top + ROW_HEIGHT / 2), value, "#1D3F8F", font, anchor="rm")
    return encode_jpeg(image)
