import type { backgroundsTexts as englishTexts } from '@/i18n/en/backgrounds';

export const backgroundsTexts: typeof englishTexts = {
  add: 'Fond en ligne',
  inProject: 'Ajouté',
  presets: {
    osm: { title: 'OpenStreetMap', description: 'Rues, monde entier' },
    ignPlan: { title: 'Plan IGN', description: 'Carte de France' },
    ignOrthophotos: { title: 'Orthophotos IGN', description: 'Vues aériennes' },
    cadastre: { title: 'Cadastre', description: 'Parcelles et bâtiments' },
  },
  wms: {
    title: 'Couche WMS',
    description: 'Tout serveur de cartes, avec ou sans identifiant',
    service: 'Service',
    layer: 'Couche',
    urlHint: 'Collez n’importe quelle adresse du service.',
    crsHint: 'Seul EPSG:3857 est mis en cache pour le hors-ligne.',
    optional: 'Facultatif',
    browse: 'Choisir sur le serveur',
    browseFailed: 'Vérifiez l’adresse et l’identifiant, ou saisissez la couche ci-dessous.',
    fields: {
      url: 'Adresse',
      username: 'Identifiant',
      password: 'Mot de passe',
      name: 'Nom dans le projet',
      layerName: 'Nom de la couche sur le serveur',
      crsCode: 'Système de coordonnées',
      format: 'Format d’image',
      version: 'Version WMS',
    },
    invalid: {
      url: 'Saisissez une adresse web, par exemple https://example.org/wms.',
      layerName: 'Choisissez une couche sur le serveur, ou saisissez son nom.',
      crsCode:
        'Saisissez un système connu de Jalon, par exemple EPSG:3857, EPSG:4326 ou EPSG:2154.',
    },
  },
  status: {
    offline: 'Hors ligne',
    error: 'Erreur',
    cachedOnly: 'Tuiles en cache seulement',
    offlineChip: '{{name}} : hors ligne',
    errorChip: '{{name}} : {{cause}}',
    retryLayer: 'Réessayer {{name}}',
  },
  cache: {
    title: 'Cache de la carte',
    limit: 'Taille maximale',
    hint: 'Les fonds déjà affichés restent disponibles hors ligne, dans cette limite.',
    clear: 'Vider le cache',
    clearTitle: 'Vider le cache de la carte ?',
    clearMessage:
      'Les fonds en ligne auront de nouveau besoin du réseau. Vos projets et vos rasters locaux ne sont pas touchés.',
    cleared: 'Cache vidé',
  },
  errors: {
    unreachable: 'Serveur injoignable',
    timeout: 'Le serveur n’a pas répondu à temps',
    loginRefused: 'Identifiant absent ou refusé',
    httpStatus: 'Le serveur a répondu {{status}}',
    serviceException: 'Le serveur répond « {{reason}} »',
    notImage: 'Le serveur n’a pas envoyé d’image',
    notWms: 'Cette adresse n’est pas un service WMS',
    wmts: 'C’est un service WMTS : demandez son adresse WMS',
  },
};
