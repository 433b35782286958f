import type { formatsTexts as englishTexts } from '@/i18n/en/formats';

export const formatsTexts: typeof englishTexts = {
  descriptions: {
    geojson: 'Cartes web et SIG',
    shp: 'QGIS, ArcGIS',
    dxf: 'AutoCAD et autres DAO',
    csv: 'Tableurs',
    gpkg: 'Tout en un fichier',
    kml: 'Google Earth',
    gpx: 'GPS de randonnée',
  },
  items: {
    title: 'Détail',
    showList: 'Voir la liste',
    line: 'Ligne {{number}}',
    feature: 'Objet {{number}}',
  },
  notices: {
    noGeometry_one: '{{count}} objet sans géométrie est ignoré',
    noGeometry_other: '{{count, integer}} objets sans géométrie sont ignorés',
    invalidGeometry_one: '{{count}} géométrie illisible ou incomplète est ignorée',
    invalidGeometry_other: '{{count, integer}} géométries illisibles ou incomplètes sont ignorées',
    unsupportedType_one: '{{count}} objet d’un type que Jalon ne dessine pas est ignoré',
    unsupportedType_other:
      '{{count, integer}} objets d’un type que Jalon ne dessine pas sont ignorés',
    paperSpace_one: '{{count}} objet de l’espace papier est ignoré',
    paperSpace_other: '{{count, integer}} objets de l’espace papier sont ignorés',
    attributeOmitted_one: '{{count}} valeur trop longue pour le format est omise',
    attributeOmitted_other: '{{count, integer}} valeurs trop longues pour le format sont omises',
    collectionSplit_one: '{{count}} groupe de géométries est séparé en plusieurs objets',
    collectionSplit_other:
      '{{count, integer}} groupes de géométries sont séparés en plusieurs objets',
    deletedRecord_one: '{{count}} enregistrement marqué supprimé est ignoré',
    deletedRecord_other: '{{count, integer}} enregistrements marqués supprimés sont ignorés',
    measuresDropped_one: 'Les valeurs M de {{count}} objet ne sont pas conservées',
    measuresDropped_other: 'Les valeurs M de {{count, integer}} objets ne sont pas conservées',
    noAttributeTable_one: '{{count}} objet est sans attributs : son fichier .dbf manque',
    noAttributeTable_other:
      '{{count, integer}} objets sont sans attributs : leur fichier .dbf manque',
    unknownEncoding_one:
      '{{count}} fichier utilise un jeu de caractères inconnu de Jalon : vérifiez ses accents',
    unknownEncoding_other:
      '{{count, integer}} fichiers utilisent un jeu de caractères inconnu de Jalon : vérifiez leurs accents',
    missingCoordinates_one: '{{count}} ligne sans coordonnées est ignorée',
    missingCoordinates_other: '{{count, integer}} lignes sans coordonnées sont ignorées',
    invalidX_one: '{{count}} ligne est ignorée : X n’est pas un nombre',
    invalidX_other: '{{count, integer}} lignes sont ignorées : X n’est pas un nombre',
    invalidY_one: '{{count}} ligne est ignorée : Y n’est pas un nombre',
    invalidY_other: '{{count, integer}} lignes sont ignorées : Y n’est pas un nombre',
    notAPoint_one: '{{count}} ligne est ignorée : ce n’est pas un point',
    notAPoint_other: '{{count, integer}} lignes sont ignorées : ce ne sont pas des points',
    outsideProjectArea_one:
      '{{count}} ligne est ignorée : hors de la zone du système de coordonnées',
    outsideProjectArea_other:
      '{{count, integer}} lignes sont ignorées : hors de la zone du système de coordonnées',
    invalidValue_one: '{{count}} ligne est ignorée : la valeur n’est pas un nombre',
    invalidValue_other: '{{count, integer}} lignes sont ignorées : la valeur n’est pas un nombre',
    invalidTime_one: '{{count}} ligne est ignorée : ni coordonnées, ni date et heure lisibles',
    invalidTime_other:
      '{{count, integer}} lignes sont ignorées : ni coordonnées, ni date et heure lisibles',
    outsideTrack_one: '{{count}} ligne est ignorée : aucune trace à cette heure',
    outsideTrack_other: '{{count, integer}} lignes sont ignorées : aucune trace à cette heure',
    invalidZ_one: '{{count}} ligne est ignorée : Z n’est pas un nombre',
    invalidZ_other: '{{count, integer}} lignes sont ignorées : Z n’est pas un nombre',
    extraCells_one: '{{count}} ligne a plus de valeurs que l’en-tête et est ignorée',
    extraCells_other:
      '{{count, integer}} lignes ont plus de valeurs que l’en-tête et sont ignorées',
    totalRow_one: '{{count}} ligne de totaux est ignorée',
    totalRow_other: '{{count, integer}} lignes de totaux sont ignorées',
    ambiguousNumber_one:
      '{{count}} ligne est ignorée : sa virgule peut marquer les décimales ou les milliers',
    ambiguousNumber_other:
      '{{count, integer}} lignes sont ignorées : leur virgule peut marquer les décimales ou les milliers',
    unnamedColumn_one:
      '{{count}} ligne a une valeur dans une colonne sans en-tête, qui n’est pas reprise',
    unnamedColumn_other:
      '{{count, integer}} lignes ont une valeur dans une colonne sans en-tête, qui n’est pas reprise',
    externalReference_one:
      '{{count}} référence externe (XREF) est ignorée : liez-la dans votre logiciel de DAO',
    externalReference_other:
      '{{count, integer}} références externes (XREF) sont ignorées : liez-les dans votre logiciel de DAO',
    fileSkipped_one: '{{count}} autre fichier de l’archive est ignoré',
    fileSkipped_other: '{{count, integer}} autres fichiers de l’archive sont ignorés',
    photoSkipped_one: '{{count}} photo est ignorée',
    photoSkipped_other: '{{count, integer}} photos sont ignorées',
    outsideCrsArea_one: '{{count}} objet est hors de la zone du système de coordonnées',
    outsideCrsArea_other:
      '{{count, integer}} objets sont hors de la zone du système de coordonnées',
    impossibleCoordinates_one:
      '{{count}} objet impossible à placer dans ce système de coordonnées est ignoré',
    impossibleCoordinates_other:
      '{{count, integer}} objets impossibles à placer dans ce système de coordonnées sont ignorés',
    unsupportedTable_one:
      '{{count}} table, vue ou image qui n’est pas une couche d’objets est ignorée',
    unsupportedTable_other:
      '{{count, integer}} tables, vues ou images qui ne sont pas des couches d’objets sont ignorées',
    binaryField_one: '{{count}} champ contenant des fichiers est ignoré',
    binaryField_other: '{{count, integer}} champs contenant des fichiers sont ignorés',
    surfaceAsLine_one: '{{count}} surface est écrite sous forme de contour',
    surfaceAsLine_other: '{{count, integer}} surfaces sont écrites sous forme de contours',
    nameShortened_one: '{{count}} nom de champ a été adapté au format',
    nameShortened_other: '{{count, integer}} noms de champ ont été adaptés au format',
    textTruncated_one: '{{count}} texte a été coupé à la longueur permise par le format',
    textTruncated_other:
      '{{count, integer}} textes ont été coupés à la longueur permise par le format',
    missingZ_one: '{{count}} objet a un sommet sans altitude, écrit avec Z = 0',
    missingZ_other: '{{count, integer}} objets ont un sommet sans altitude, écrit avec Z = 0',
    missingDepth_one: '{{count}} objet a un sommet sans profondeur, donc sans Z réseau',
    missingDepth_other:
      '{{count, integer}} objets ont un sommet sans profondeur, donc sans Z réseau',
    formulaEscaped_one:
      '{{count}} texte est précédé d’une apostrophe pour qu’un tableur ne l’exécute pas',
    formulaEscaped_other:
      '{{count, integer}} textes sont précédés d’une apostrophe pour qu’un tableur ne les exécute pas',
    missingMedia_one: '{{count}} photo ou croquis n’est plus sur cet appareil',
    missingMedia_other: '{{count, integer}} photos ou croquis ne sont plus sur cet appareil',
  },
  errors: {
    damaged:
      '{{fileName}} est endommagé ou incomplet. Exportez-le ou copiez-le à nouveau, puis réessayez.',
    tooDeep:
      '{{fileName}} dépasse la limite de {{limit}} niveaux d’imbrication. Exportez-le à nouveau depuis votre SIG.',
    tooManyFeatures:
      '{{fileName}} dépasse la limite de 1 000 000 d’objets par couche. Découpez-le sur votre zone de travail dans votre SIG.',
    dbfTooWide:
      'Une couche a plus de champs qu’un shapefile ne peut en contenir. Choisissez un autre format.',
    notEnoughSpace:
      'Il faut {{requiredMb}} Mo et l’appareil n’a que {{freeMb}} Mo libres. Libérez de l’espace, puis réessayez.',
    zipTooLarge:
      'Une archive ne peut pas dépasser 4 Go. Exportez moins de couches à la fois, ou sans les photos ni les rasters.',
    zipTooManyEntries:
      'Une archive ne peut pas contenir plus de 65 535 fichiers. Exportez moins de couches à la fois, ou sans les photos.',
    zipUnsupported:
      '{{fileName}} a un mot de passe ou utilise une compression inhabituelle. Compressez à nouveau ses fichiers avec les réglages standard.',
    zipUnsafe: '{{fileName}} tente d’écrire hors de son propre dossier : Jalon ne l’a pas ouvert.',
    dwg: '{{fileName}} est un dessin DWG. Dans votre logiciel de DAO, choisissez Enregistrer sous, puis DXF, et importez ce fichier.',
    binaryDxf:
      '{{fileName}} est un DXF binaire. Dans votre logiciel de DAO, choisissez Enregistrer sous, puis DXF avec l’option ASCII, et importez ce fichier.',
    notGeoJson:
      '{{fileName}} n’est pas un fichier GeoJSON. Exportez-le en GeoJSON depuis votre SIG.',
    csvNoHeader:
      '{{fileName}} n’a pas de ligne d’en-tête. Ajoutez une première ligne qui nomme les colonnes, par exemple Nom, X, Y, Z.',
    csvUnclosedQuote:
      '{{fileName}} contient à la ligne {{lineNumber}} un guillemet mal placé ou jamais refermé. Corrigez cette ligne, puis réessayez.',
  },
};
