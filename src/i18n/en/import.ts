export const importTexts = {
  "title": "Import",
  "files": {
    "title": "Add a file as a layer",
    "instructions": "{{formats}}, or a ZIP of them. For a shapefile, select all its parts together.",
    "pickAnother": "Choose another file",
    "pick": "Choose files",
    "stored": "In Jalon",
    "storedHint": "Files that you import stay here, ready for your other projects.",
    "delete": "Delete {{name}}",
    "deleteTitle": "Delete this file?",
    "deleteMessage": "Jalon’s copy of {{name}} is deleted. Layers already imported from it stay.",
    "opening": "Opening…",
    "failed": "This file cannot be imported"
  },
  "preview": {
    "reading": "Reading the file…",
    "position": "File {{number}} of {{total}}",
    "shapes": "Shapes in the file",
    "layerCount_one": "{{count}} layer",
    "layerCount_other": "{{count, integer}} layers",
    "warningCount_one": "{{count}} warning",
    "warningCount_other": "{{count, integer}} warnings",
    "firstRows": "First rows",
    "layer": "Layer",
    "warnings": "Warnings",
    "skip": "Skip"
  },
  "crs": {
    "label": "Coordinate system of the file",
    "missing": "The file does not say which coordinate system it uses.",
    "suggestions": "These fit its coordinates",
    "outsideTitle": "Coordinates out of area",
    "outside": "Some or all of the coordinates fall outside the area of {{crsName}}. Check the coordinate system before importing.",
    "swappedTitle": "X and Y look swapped",
    "swapped": "The coordinates fit {{crsName}} better the other way round.",
    "swap": "Swap X and Y"
  },
  "blockers": {
    "columns": "Choose the coordinate columns first.",
    "noFeatures": "This file has no feature that can be imported.",
    "crs": "Choose the coordinate system first."
  },
  "unit": {
    "label": "Unit of the coordinates",
    "hint": "The file says {{symbol}}, but survey drawings in metres often do. The shapes are {{width}} wide with this choice.",
    "keep": "Metres, as drawn",
    "convert": "Convert from {{symbol}}"
  },
  "columns": {
    "title": "Columns",
    "ambiguous": "Several columns could hold the coordinates. Check this choice.",
    "required": "Choose the columns that hold the coordinates.",
    "choose": "Choose",
    "layouts": {
      "pair": "X and Y",
      "latitudeLongitude": "Lat, lon",
      "wkt": "WKT"
    },
    "roles": {
      "name": "Name",
      "x": "X or longitude",
      "y": "Y or latitude",
      "z": "Z",
      "wkt": "WKT shape",
      "latitudeLongitude": "Latitude, longitude"
    }
  },
  "action_one": "Import {{count}} feature",
  "action_other": "Import {{count, integer}} features",
  "progress": "Importing…",
  "failed": "Nothing was imported",
  "done_one": "{{count}} feature imported",
  "done_other": "{{count, integer}} features imported",
  "result": {
    "readOnly": "Read-only",
    "editable": "Editable",
    "readOnlyHint": "Imported layers are read-only. Tap a feature on the map to see its attributes, or convert the layer to edit it.",
    "again": "Import another file"
  },
  "convert": {
    "action": "Convert to editable",
    "title": "Make “{{name}}” editable?",
    "message": "It becomes a project layer, with a form made from its fields. Points, lines and surfaces each get their own layer. Your original file is not changed.",
    "confirm": "Convert",
    "done_one": "The layer is now editable",
    "done_other": "{{count, integer}} editable layers created",
    "layerNames": {
      "point": "{{name}} (points)",
      "line": "{{name}} (lines)",
      "polygon": "{{name}} (surfaces)"
    }
  },
  "errors": {
    "unsupported": "Jalon cannot read {{fileName}}. Save it in one of these formats: {{formats}}.",
    "shpMissing": "The .shp file is missing. Select all the parts of the shapefile together, or a ZIP of them.",
    "emptyFile": "{{fileName}} is empty. If it is stored in the cloud, download it to this device first.",
    "emptyArchive": "{{fileName}} holds no file that Jalon can import.",
    "tooLarge": "{{fileName}} is over the limit of {{limitMb}} MB. Cut it to your work area, or save it as a shapefile.",
    "crsRequired": "{{fileName}} does not state its coordinate system. Choose its source CRS.",
    "columnsRequired": "No coordinate columns were recognised among: {{columns}}. Name them X and Y, or Longitude and Latitude."
  }
};
