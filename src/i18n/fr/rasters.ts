import type { rastersTexts as englishTexts } from '@/i18n/en/rasters';

export const rastersTexts: typeof englishTexts = {
  title: 'Importer un raster',
  choose: {
    title: 'Vos images, hors connexion',
    message:
      'Ajoutez une orthophoto ou un plan scanné comme fond de carte. Si un fichier de calage ou un .prj l’accompagne, sélectionnez-les ensemble.',
    formats: 'Fichiers acceptés',
    tiff: 'Seul, ou avec son .tfw et son .prj',
    jpeg2000: 'Seul, ou avec son .j2w et son .prj',
    jpeg: 'Avec son .jgw, et son .prj s’il existe',
    mbtiles: 'Tuiles d’images, utilisées telles quelles',
    action: 'Choisir les fichiers',
    again: 'Choisir d’autres fichiers',
    opening: 'Ouverture du fichier…',
    failed: 'Ce fichier ne peut pas être importé',
  },
  facts: {
    title: 'Fichier',
    format: 'Format',
    fileSize: 'Taille du fichier',
    dimensions: 'Dimensions',
    pixels: '{{width, integer}} × {{height, integer}} px',
    pixelSize: 'Taille du pixel',
    zoomLevels: 'Niveaux de zoom',
    zoomRange: '{{minZoom}} à {{maxZoom}}',
  },
  footprint: {
    label: 'Emprise : {{extent}}, centrée sur {{center}}',
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'O',
  },
  crs: {
    label: 'Système de coordonnées de l’image',
    missing: 'Cette image n’indique pas son système de coordonnées. Choisissez-le ci-dessous.',
    outside:
      'L’image sort de la zone couverte par {{crsName}}. Vérifiez le système de coordonnées.',
  },
  reduced: {
    title: 'Trop grande pour la pleine résolution',
    message:
      'Cette image doit être ouverte d’un seul bloc, et ne tient en mémoire qu’à la résolution 1/{{divisor}} ({{width, integer}} × {{height, integer}} px). Pour garder tous les détails, enregistrez-la en GeoTIFF tuilé dans votre SIG.',
    action: 'Importer à la résolution 1/{{divisor}}',
  },
  action: 'Importer',
  progress: {
    title: 'Préparation du fond de carte',
    message: 'Vous pouvez continuer à travailler. Laissez Jalon ouvert jusqu’à la fin de l’import.',
    percent: '{{percent}} %',
    label: 'Import de {{fileName}}',
    cancel: 'Annuler l’import de {{fileName}}',
    leave: 'Continuer à travailler',
  },
  done: {
    title: 'Fond de carte ajouté',
    message: '{{name}} est maintenant disponible hors connexion.',
    showOnMap: 'Voir sur la carte',
  },
  errors: {
    noRaster:
      'Sélectionnez un fichier TIFF, JPEG, JPEG 2000 ou MBTiles. Convertissez les autres formats, comme l’ECW, en GeoTIFF dans votre SIG.',
    severalRasters:
      'Sélectionnez une seule image à la fois, avec son fichier de calage et son .prj.',
    notGeoreferenced:
      '{{fileName}} n’est pas géoréférencé. Sélectionnez-le avec {{worldFileName}}, ou calez-le dans votre SIG.',
    invalidWorldFile:
      '{{fileName}} n’est pas un fichier de calage valide : il doit contenir six nombres, un par ligne.',
    damaged: '{{fileName}} est endommagé ou incomplet. Copiez-le ou exportez-le à nouveau.',
    unsupportedEncoding:
      'Jalon ne lit pas la compression ou les bandes de cette image. Enregistrez-la en GeoTIFF compressé en LZW, Deflate ou JPEG dans votre SIG.',
    noImageTiles:
      '{{fileName}} ne contient aucune tuile d’image. Les MBTiles vectoriels ne sont pas pris en charge.',
    blank:
      '{{fileName}} est entièrement transparent. Vérifiez sa valeur « no data » dans votre SIG.',
    fileTooLarge: '{{fileName}} dépasse la limite de {{limit}} Go. Découpez-le dans votre SIG.',
    tooManyPixels:
      '{{fileName}} dépasse la limite de {{limit, integer}} mégapixels. Découpez-le dans votre SIG.',
    exceedsMemory:
      '{{fileName}} ne tient en mémoire à aucune résolution. Enregistrez-le en GeoTIFF tuilé dans votre SIG.',
    offEarth: 'Ces coordonnées sont impossibles dans ce système. Choisissez-en un autre.',
    distorted:
      'Le géoréférencement déforme trop cette image. Vérifiez son fichier de calage et son système de coordonnées.',
    terminated:
      'L’appareil a manqué de mémoire et a arrêté l’import du raster. Fermez d’autres applications, puis réessayez.',
  },
};
