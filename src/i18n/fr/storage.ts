import type { storageTexts as englishTexts } from '@/i18n/en/storage';

export const storageTexts: typeof englishTexts = {
  errors: {
    damaged: 'Jalon ne peut pas lire son fichier de données. Le fichier n’a pas été modifié.',
    newerVersion:
      'Vos données ont été enregistrées par une version plus récente de Jalon. Mettez l’application à jour pour les ouvrir.',
    migrationFailed:
      'Jalon n’a pas pu préparer vos données pour cette version. Rien n’a été modifié. Vérifiez l’espace libre, puis réessayez.',
  },
};
