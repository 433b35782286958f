import type { archiveTexts as englishTexts } from '@/i18n/en/archive';

export const archiveTexts: typeof englishTexts = {
  backUp: 'Sauvegarder le projet',
  description:
    'Un fichier .jalon contient tout le projet : couches, formulaires, mesures, photos, traces, cibles et brouillons. Ouvrez-le dans Jalon sur un autre appareil, ou décompressez-le pour votre SIG.',
  rasters: 'Inclure les rasters locaux',
  rastersHint: 'Les orthophotos peuvent beaucoup alourdir le fichier',
  write: 'Créer le fichier projet',
  writing: 'Écriture du fichier projet…',
  ready: 'Fichier projet prêt',
  keepElsewhere:
    'La sauvegarde est faite une fois le fichier hors de Jalon. Partagez-le, ou enregistrez-le dans un dossier.',
  saveToDirectory: 'Enregistrer sous',
  open: 'Ouvrir un fichier projet',
  opening: 'Ouverture du projet…',
  opened: 'Projet ajouté',
  status: {
    never: 'Jamais sauvegardé',
    current: 'Sauvegardé {{time}}',
    outdated: 'Sauvegardé {{time}}, modifié depuis',
  },
  errors: {
    projectChanged: 'Le projet a été modifié pendant la copie. Réessayez.',
    notArchive:
      '{{fileName}} n’est pas un fichier projet Jalon. Pour charger des données SIG ou DAO, ouvrez un projet et choisissez Importer.',
    newerVersion:
      '{{fileName}} provient d’une version plus récente de Jalon. Mettez l’application à jour pour l’ouvrir.',
  },
};
