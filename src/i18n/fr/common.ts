import type { commonTexts as englishTexts } from '@/i18n/en/common';

export const commonTexts: typeof englishTexts = {
  errors: {
    unexpected: 'Une erreur est survenue. Vos données enregistrées sont intactes. Réessayez.',
    cancelled: 'Annulé.',
    notFound: 'Cet élément n’existe plus.',
    storageFull: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
    writeFailed: 'Jalon n’a pas pu enregistrer sur cet appareil. Rien n’a été modifié. Réessayez.',
  },
};
