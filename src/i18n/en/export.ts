export const exportTexts = {
  "title": "Export",
  "empty": {
    "title": "Nothing to export yet",
    "message": "Record, draw or import a feature first. Unfinished drafts are not exported.",
    "action": "Back to the map"
  },
  "layers": {
    "title": "Layers",
    "required": "Choose a layer to export",
    "selection_one": "{{count}} selected feature",
    "selection_other": "{{count, integer}} selected features"
  },
  "archive": {
    "title": "Jalon project",
    "description": "Complete backup"
  },
  "format": "Format",
  "crs": {
    "title": "Coordinates",
    "standardHint": "WGS84 is the standard of this format: any software reads it.",
    "projectHint": "QGIS and GDAL read it, but web maps expect WGS84.",
    "fixed": "Coordinates are written in {{crsName}}."
  },
  "csv": {
    "title": "Separator and decimal mark",
    "hint": "Choose what your spreadsheet uses.",
    "comma": "Comma · 1.5",
    "semicolon": "Semicolon · 1,5"
  },
  "zLevel": {
    "title": "Heights",
    "ground": "Ground Z",
    "network": "Network Z",
    "hint": "Network Z is the ground Z minus the depth. Features without any depth stay at ground level."
  },
  "options": {
    "title": "Content",
    "media": "Photos and sketches",
    "noMedia": "None in these layers",
    "mediaCount_one": "{{count}} picture, named after its feature",
    "mediaCount_other": "{{count, integer}} pictures, named after their features",
    "vertexTable": "Vertex table",
    "vertexTableHint": "Accuracy, time and depth of every vertex",
    "filePerLayer": "One file per layer",
    "filePerLayerHint": "Otherwise a “layer” column names each one"
  },
  "action_one": "Export {{count}} feature",
  "action_other": "Export {{count, integer}} features",
  "progress": "Exporting…",
  "failed": "The export failed",
  "result": {
    "title": "Your file is ready",
    "features": "Features",
    "layers": "Layers",
    "losses": "Changed to fit the format",
    "noLosses": "Nothing was changed to fit the format.",
    "save": "Save to folder",
    "saved": "File saved",
    "again": "Export something else"
  },
  "errors": {
    "nothingToExport": "There is no feature to export.",
    "outsideCrs": "“{{layerName}}” has a feature that cannot be written in {{crsName}}. Export it as GeoJSON in WGS84."
  }
};
