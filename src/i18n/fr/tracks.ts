import type { tracksTexts as englishTexts } from '@/i18n/en/tracks';

export const tracksTexts: typeof englishTexts = {
  title: 'Trace GPS',
  button: 'Trace',
  running: 'En cours',
  runningLabel: 'Trace GPS, en cours',
  list: 'Traces',
  plan: 'Forme de la trace',
  defaultName: 'Trace {{number}}',
  start: 'Démarrer la trace',
  stop: 'Arrêter la trace',
  showOnMap: 'Voir sur la carte',
  otherProject: 'Cette trace est enregistrée dans le projet « {{projectName}} ».',
  inaccurate: 'La position n’est pas assez précise. La trace reprendra dès qu’elle le sera.',
  figures: { length: 'Longueur', duration: 'Durée', points: 'Points' },
  settings: {
    title: 'Intervalle',
    time: 'Temps',
    timeHint: 'Des points même à l’arrêt',
    distance: 'Distance',
    distanceHint: 'Seulement quand vous avancez',
    intervalSec: 'Temps entre deux points',
    intervalM: 'Distance entre deux points',
    accuracyThresholdM: 'Précision minimale',
    hint: 'La trace continue écran éteint et pendant l’utilisation des autres outils.',
    summary: 'Intervalle de {{interval}}, précision minimale de {{accuracy}}',
  },
  notification: { title: 'Jalon enregistre votre trace', body: 'Ouvrez Jalon pour l’arrêter.' },
  interrupted: {
    title: 'Trace interrompue',
    end: 'Terminer',
  },
  foregroundOnly: {
    title: 'Gardez Jalon à l’écran',
    message:
      'Cet appareil a refusé l’enregistrement écran éteint. Autorisez la localisation pour Jalon, puis redémarrez la trace.',
  },
  writeFailure: {
    title: 'Les derniers points ne sont pas enregistrés',
    message: 'Laissez Jalon ouvert : il réessaie à chaque nouveau point.',
  },
  export: {
    action: 'Exporter',
    points: 'Inclure tous les points',
    pointsHint: 'Avec leur heure et leur précision',
  },
  delete: {
    action: 'Supprimer la trace',
    title: 'Supprimer {{name}} ?',
    message: 'Ses points ne pourront pas être récupérés.',
  },
  errors: { locationRequired: 'Autorisez la position exacte pour que Jalon enregistre une trace.' },
};
