"""Writes assets/fonts: three weights of Inter with the flat, natural and sharp signs that it lacks.

Needs fontTools. Run from the repository root: python3 scripts/build_fonts.py
"""

from pathlib import Path

from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

SOURCE_DIRECTORY = Path("node_modules/@expo-google-fonts/inter")
OUTPUT_DIRECTORY = Path("assets/fonts")
FAMILY_NAME = "Barline Sans"
# Weight name: (CSS weight, stem width in font units). Inter's capitals are 1490 units tall.
WEIGHTS = {"Medium": (500, 135), "Bold": (700, 170), "ExtraBold": (800, 190)}
SIDE_BEARING = 100


def draw_slanted_box(pen, left, right, bottom, top, rise=0):
    """Draws a clockwise box whose right edge is `rise` units above its left edge."""
    pen.moveTo((left, bottom))
    pen.lineTo((left, top))
    pen.lineTo((right, top + rise))
    pen.lineTo((right, bottom + rise))
    pen.closePath()


def draw_flat(pen, stem):
    """Draws U+266D and returns the x coordinate of its right edge."""
    left = SIDE_BEARING
    inner = left + stem
    right = inner + 400 + stem
    pen.moveTo((left, -30))
    pen.lineTo((left, 1600))
    pen.lineTo((inner, 1600))
    pen.lineTo((inner, 850))
    pen.qCurveTo((inner + 120, 970), (inner + 280, 970))
    pen.qCurveTo((right, 970), (right, 660))
    pen.qCurveTo((right, 280), (left + 50, -30))
    pen.closePath()
    pen.moveTo((inner, 60 + stem))
    pen.qCurveTo((right - stem - 40, 430), (right - stem - 40, 650))
    pen.qCurveTo((right - stem - 40, 970 - stem), (inner + 205, 970 - stem))
    pen.qCurveTo((inner + 90, 970 - stem), (inner, 840 - stem))
    pen.closePath()
    return right


def draw_natural(pen, stem):
    """Draws U+266E and returns the x coordinate of its right edge."""
    left = SIDE_BEARING
    right = left + 310 + 2 * stem
    draw_slanted_box(pen, left, left + stem, 260, 1600, 35)
    draw_slanted_box(pen, right - stem, right, -130, 1210, 35)
    for center in (360, 1000):
        draw_slanted_box(pen, left, right, center - stem * 0.6, center + stem * 0.6, 130)
    return right


def draw_sharp(pen, stem):
    """Draws U+266F and returns the x coordinate of its right edge."""
    left = SIDE_BEARING - 30
    right = left + 590 + 2 * stem
    draw_slanted_box(pen, left + 170, left + 160 + stem, -120, 1530)
    draw_slanted_box(pen, right - 160 - stem, right - 170, -40, 1610)
    for center in (340, 930):
        draw_slanted_box(pen, left, right, center - stem * 0.62, center + stem * 0.62, 220)
    return right


def add_glyph(font, code_point, draw_outline, stem):
    name = f"uni{code_point:04X}"
    pen = TTGlyphPen(None)
    right = draw_outline(pen, stem)
    glyph = pen.glyph()
    glyph.recalcBounds(font["glyf"])
    metrics = font["hmtx"]
    font["glyf"][name] = glyph
    font.setGlyphOrder(font["glyf"].glyphOrder)
    metrics[name] = (right + 70, glyph.xMin)
    for table in font["cmap"].tables:
        if table.isUnicode():
            table.cmap[code_point] = name


def rename_font(font, weight_name):
    full_name = f"{FAMILY_NAME} {weight_name}"
    postscript_name = f"BarlineSans-{weight_name}"
    names = {1: full_name, 3: postscript_name, 4: full_name, 6: postscript_name, 16: FAMILY_NAME}
    for record in font["name"].names:
        record.string = names.get(record.nameID, record.string)
    return postscript_name


for weight_name, (weight, stem_width) in WEIGHTS.items():
    source_name = f"{weight}{weight_name}"
    font = TTFont(SOURCE_DIRECTORY / source_name / f"Inter_{source_name}.ttf", recalcTimestamp=False)
    for code_point, draw in ((0x266D, draw_flat), (0x266E, draw_natural), (0x266F, draw_sharp)):
        add_glyph(font, code_point, draw, stem_width)
    font.save(OUTPUT_DIRECTORY / f"{rename_font(font, weight_name)}.ttf")
