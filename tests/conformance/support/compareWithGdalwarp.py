"""Compares one zoom of an MBTiles file with gdalwarp's output, and prints the result as JSON.

Arguments: mbtiles_path source_path zoom [source_crs]
"""

import json
import math
import sqlite3
import sys

import numpy
from osgeo import gdal

gdal.UseExceptions()

TILE_SIZE_PX = 512
HALF_WORLD_M = math.pi * 6378137
MAX_SAMPLE_COUNT = 100_000


def read_tile(image):
    gdal.FileFromMemBuffer("/vsimem/tile", image)
    bands = gdal.Open("/vsimem/tile").ReadAsArray()
    return bands if len(bands) == 4 else numpy.concatenate([bands, numpy.full_like(bands[:1], 255)])


def read_mosaic(mbtiles_path, zoom):
    """Returns the RGBA bands and their bounds in EPSG:3857."""
    query = "SELECT tile_column, tile_row, tile_data FROM tiles WHERE zoom_level = ?"
    tiles = sqlite3.connect(mbtiles_path).execute(query, [zoom]).fetchall()
    columns, rows, _ = zip(*tiles)
    left, bottom, right, top = min(columns), min(rows), max(columns) + 1, max(rows) + 1
    shape = (4, (top - bottom) * TILE_SIZE_PX, (right - left) * TILE_SIZE_PX)
    mosaic = numpy.zeros(shape, numpy.int16)
    for column, row, image in tiles:
        x, y = (column - left) * TILE_SIZE_PX, (top - 1 - row) * TILE_SIZE_PX
        mosaic[:, y : y + TILE_SIZE_PX, x : x + TILE_SIZE_PX] = read_tile(image)
    return mosaic, [(2 * index / 2**zoom - 1) * HALF_WORLD_M for index in (left, bottom, right, top)]


def warp_source(source_path, source_crs, bounds, shape):
    """Returns RGBA bands. Samples deeper than 8 bits are stretched over their range."""
    source = gdal.Open(source_path)
    band = source.GetRasterBand(1)
    if band.GetColorTable():
        source = gdal.Translate("", source, format="MEM", rgbExpand="rgb")
    elif band.DataType != gdal.GDT_Byte:
        samples = source.ReadAsArray()
        scale = [[samples.min(), samples.max(), 0, 255]]
        source = gdal.Translate("", source, format="MEM", outputType=gdal.GDT_Byte, scaleParams=scale)
    bands = gdal.Warp(
        "",
        source,
        format="MEM",
        srcSRS=source_crs,
        dstSRS="EPSG:3857",
        outputBounds=bounds,
        height=shape[1],
        width=shape[2],
        dstAlpha=True,
        resampleAlg="bilinear",
        errorThreshold=0,
        warpOptions=["UNIFIED_SRC_NODATA=YES"],
    ).ReadAsArray()
    return (bands if len(bands) == 4 else bands[[0, 0, 0, 1]]).astype(numpy.int16)


def measure_differences(actual, expected):
    """Returns the mean colour difference for each shift of actual, over a sample of the pixels."""
    shifts = list_shifts(1)
    is_opaque = (actual[3] == 255) & (expected[3] == 255)
    is_interior = numpy.all([numpy.roll(is_opaque, shift, (0, 1)) for shift in shifts], 0)
    indexes = numpy.flatnonzero(is_interior)
    indexes = indexes[:: len(indexes) // MAX_SAMPLE_COUNT + 1]

    def read_colors(bands, shift):
        offset = shift[0] * bands.shape[2] + shift[1]
        return bands[:3].reshape(3, -1).take(indexes + offset, axis=1, mode="wrap")

    expected_colors = read_colors(expected, (0, 0))
    return {shift: abs(read_colors(actual, shift) - expected_colors).mean() for shift in shifts}


def count_stray_pixels(first_mask, second_mask):
    """Counts the pixels of first_mask that are more than one pixel away from second_mask."""
    neighbours = [numpy.roll(second_mask, shift, (0, 1)) for shift in list_shifts(1)]
    return int((first_mask & ~numpy.any(neighbours, 0)).sum())


def list_shifts(radius_px):
    offsets = range(-radius_px, radius_px + 1)
    return sorted(((y, x) for y in offsets for x in offsets), key=lambda shift: math.hypot(*shift))


mbtiles_path, source_path, zoom, *source_crs = sys.argv[1:]
actual, bounds = read_mosaic(mbtiles_path, int(zoom))
expected = warp_source(source_path, next(iter(source_crs), None), bounds, actual.shape)
differences = measure_differences(actual, expected)
# An image of plain stripes matches equally well along them, so the shortest near-best shift wins.
threshold = 1.1 * min(differences.values())
best_shift = next(shift for shift, difference in differences.items() if difference <= threshold)
actual_mask, expected_mask = actual[3] > 127, expected[3] > 127
result = {
    "shiftPx": math.hypot(*best_shift),
    "meanDifference": differences[(0, 0)],
    "strayPixelCount": count_stray_pixels(actual_mask, expected_mask)
    + count_stray_pixels(expected_mask, actual_mask),
}
print(json.dumps(result))
