import type { storageTexts as englishTexts } from '@/i18n/en/storage';

export const storageTexts: typeof englishTexts = {
  crash: {
    title: 'Une erreur est survenue',
    message: 'Vos mesures sont enregistrées. Rouvrez le projet pour reprendre où vous en étiez.',
    restart: 'Revenir aux projets',
  },
  recovery: {
    title: 'Impossible d’ouvrir vos données',
    keepApp:
      'Ne désinstallez pas Jalon et n’effacez pas son stockage : vos projets seraient supprimés.',
    share: 'Partager le fichier de données',
    shareFailed: 'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre, puis réessayez.',
  },
  errors: {
    damaged: 'Jalon ne peut pas lire son fichier de données. Le fichier n’a pas été modifié.',
    partlyDamaged:
      'Une partie du fichier de données de Jalon est endommagée. Sauvegardez les projets qui s’ouvrent encore.',
    newerVersion:
      'Vos données ont été enregistrées par une version plus récente de Jalon. Mettez l’application à jour pour les ouvrir.',
    migrationFailed:
      'Jalon n’a pas pu préparer vos données pour cette version. Rien n’a été modifié. Vérifiez l’espace libre, puis réessayez.',
  },
};
