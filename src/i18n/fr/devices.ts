import type { devicesTexts as englishTexts } from '@/i18n/en/devices';

export const devicesTexts: typeof englishTexts = {
  connect: 'Connecter',
  disconnect: 'Déconnecter',
  retryIn: 'Essai dans {{seconds}} s',
  lastUsed: '{{kind}} · utilisé {{time}}',
  empty: {
    title: 'Aucun appareil',
    message:
      'Jalon utilise le GPS du téléphone. Ajoutez un récepteur RTK pour le centimètre, un télémètre, un détecteur de réseaux ou un détecteur de gaz.',
  },
  states: {
    disconnected: 'Déconnecté',
    connecting: 'Connexion…',
    listening: 'Prêt',
    connected: 'Connecté',
    lost: 'Connexion perdue',
  },
  transports: {
    serial: 'Bluetooth',
    serialServer: 'Bluetooth entrant',
    ble: 'Bluetooth LE',
    tcp: 'Réseau (TCP)',
    catalyst: 'Trimble Mobile Manager',
  },
  kinds: {
    gnss: {
      name: 'Récepteur GNSS',
      examples: 'RTK, DGNSS, Trimble Catalyst',
      hint: 'Réglez le récepteur pour émettre en NMEA : GGA, GST, GSA, GSV et RMC.',
      iosHint: 'Si votre récepteur n’apparaît pas, connectez-le en Wi-Fi avec Réseau (TCP).',
    },
    rangefinder: {
      name: 'Télémètre',
      examples: 'TruPulse 200 et 360',
      hint: 'Activez le Bluetooth dans le menu du TruPulse. Son code d’association est 1111.',
      iosHint:
        'Seuls les TruPulse 200i et 360i en disposent. Avec un autre modèle, saisissez ses mesures ou utilisez un téléphone Android.',
    },
    detector: {
      name: 'Détecteur de réseaux',
      examples: 'Radiodetection RD8100',
      hint: 'Pour un détecteur qui attend la connexion du téléphone.',
      iosHint:
        'Le RD8100 ne peut pas se connecter ainsi. Saisissez ses profondeurs ou utilisez un téléphone Android.',
    },
    gasTracker: {
      name: 'Détecteur de gaz',
      examples: 'Tout modèle qui émet du texte',
      hint: 'Réglez le détecteur pour émettre une ligne de texte par mesure.',
      iosHint: 'Si votre détecteur n’apparaît pas, importez son fichier CSV après le levé.',
    },
  },
  add: {
    action: 'Ajouter un appareil',
    chooseKind: 'Quel type d’appareil ?',
    nearby: 'À proximité',
    scanning: 'Recherche…',
    scanAgain: 'Relancer la recherche',
    noneFound: 'Aucun appareil trouvé',
    noneFoundHint:
      'Vérifiez que l’appareil est allumé et visible, et que la localisation du téléphone est activée.',
    needsPairing: '{{transport}} · à associer',
    alreadyAdded: '{{transport}} · déjà ajouté',
    iosLimit: 'Bluetooth LE uniquement sur iPhone et iPad',
    otherConnections: 'Autres connexions',
    catalystHint: 'Connectez-le d’abord dans Trimble Mobile Manager',
    tcpHint: 'En Wi-Fi, ou par l’application du fabricant',
    locatorDescription: 'Se connecte au téléphone à chaque mesure',
    locatorHint:
      'Associez-le d’abord dans les réglages Bluetooth du téléphone, avec le code 1234. Sur le détecteur, choisissez ASCII version 2 ou PPP sous BT > PROT.',
  },
  address: {
    host: 'Adresse',
    port: 'Port',
    invalidHost: 'Saisissez un nom d’hôte ou une adresse IP, sans « http:// ».',
    invalidPort: '1 à 65535',
  },
  bluetooth: {
    off: {
      title: 'Le Bluetooth est désactivé',
      message:
        'Activez-le dans les réglages rapides du téléphone. La recherche démarrera d’elle-même.',
    },
    denied: {
      title: 'Accès au Bluetooth requis',
      message:
        'Dans les réglages, autorisez Jalon à utiliser le Bluetooth. Sur Android, autorisez Appareils à proximité et Position.',
    },
    unsupported: {
      title: 'Bluetooth indisponible',
      message: 'Ce téléphone n’a pas de Bluetooth. Connectez l’appareil par le réseau.',
    },
  },
  banner: {
    title: 'Connexion perdue : {{names}}',
    paused: 'Levé en pause. Nouvel essai toutes les 5 s.',
    retrying: 'Nouvel essai toutes les 5 s.',
  },
  receiver: {
    title: 'Position',
    useAsSource: 'Lever avec ce récepteur',
    useAsSourceHint: 'À la place du GPS du téléphone',
    heightApplied: 'Le récepteur déduit la hauteur d’antenne',
    heightAppliedHint: 'Si la hauteur de canne est réglée dans l’application du fabricant',
    itrf: 'Positions en ITRF',
    itrfHint:
      'Pour les services PPP : ramenées en ETRF2000 en Europe. Inutile sur un réseau RTK national.',
  },
  log: { title: 'Données reçues', empty: 'Aucune donnée reçue.', share: 'Partager le journal' },
  forget: {
    action: 'Oublier cet appareil',
    title: 'Oublier {{name}} ?',
    message: 'Ses réglages seront supprimés. Vos levés sont conservés.',
    sourceMessage:
      'Ses réglages seront supprimés et Jalon reviendra au GPS du téléphone. Vos levés sont conservés.',
    confirm: 'Oublier',
  },
  ntrip: {
    title: 'Corrections RTK',
    setUp: 'Configurer',
    notSetUp: 'NTRIP, avec votre propre compte',
    explanation:
      'Jalon transmet au récepteur les corrections de votre fournisseur, par la connexion internet du téléphone. Inutile si le récepteur les reçoit lui-même.',
    enable: 'Recevoir les corrections',
    off: 'Arrêtées',
    refused: 'Refusé',
    standby: 'En attente',
    standbyHint: 'Les corrections démarrent dès que le récepteur utilisé pour lever est connecté.',
    status: 'État',
    age: 'Âge',
    received: 'Reçu',
    baseDistance: 'Base',
    caster: 'Caster',
    version: 'NTRIP {{version}}',
    useTls: 'Connexion chiffrée',
    useTlsHint: 'Si votre fournisseur propose TLS, souvent sur le port 443',
    username: 'Identifiant',
    password: 'Mot de passe',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    stream: 'Flux',
    mountpoint: 'Point de montage',
    mountpointRequired: 'Saisissez un point de montage ou choisissez-le dans la liste.',
    browse: 'Choisir dans la liste',
    needsPosition: 'exige votre position',
    sendPosition: 'Envoyer ma position au caster',
    sendPositionHint: 'Nécessaire aux flux réseau et « base la plus proche »',
    save: 'Enregistrer et connecter',
    remove: 'Supprimer ce compte',
    removeTitle: 'Supprimer le compte de corrections ?',
    removeMessage: 'Son adresse et son mot de passe seront effacés de ce téléphone.',
  },
  errors: {
    unreachable:
      'Pas de réponse. Vérifiez que l’appareil est allumé, à portée et libre de toute autre application.',
    silent: 'Le récepteur n’envoie rien. Vérifiez que sa sortie de position est activée.',
    notConnected: 'L’appareil n’est pas connecté.',
    bluetoothOff: 'Le Bluetooth est désactivé. Activez-le dans les réglages rapides du téléphone.',
    bluetoothDenied:
      'Jalon n’a pas accès au Bluetooth. Autorisez-le dans les réglages du téléphone.',
    bluetoothUnsupported: 'Ce téléphone ne permet pas ce type de connexion Bluetooth.',
    scanFailed:
      'La recherche a échoué. Vérifiez que la localisation est activée et autorisée pour Jalon, puis relancez-la.',
    pairingFailed: 'L’association a échoué. Vérifiez le code de l’appareil et réessayez.',
    noSerialService:
      'Cet appareil n’offre aucune liaison Bluetooth LE lisible par Jalon. Essayez un autre mode de connexion.',
    catalystUnreachable:
      'Trimble Mobile Manager ne répond pas. Ouvrez-le et connectez-y le récepteur.',
    catalystRegistration:
      'Trimble Mobile Manager n’a pas accepté Jalon. Identifiez-vous-y, puis reconnectez ici.',
    casterUnreachable:
      'Le caster ne répond pas. Vérifiez la connexion internet, l’adresse, le port et le chiffrement.',
    casterSilent:
      'Le caster n’envoie pas de corrections. La base est peut-être arrêtée, ou le flux exige votre position.',
    casterLogin: 'Le caster a refusé l’identifiant ou le mot de passe.',
    casterMountpoint:
      'Le caster ne propose pas ce point de montage actuellement. Choisissez-en un dans sa liste.',
    casterRefused:
      'Le caster a refusé la connexion (code {{status}}). Le compte est peut-être utilisé ailleurs.',
    casterInvalid:
      'Cette adresse ne répond pas comme un caster NTRIP. Vérifiez l’adresse et le port.',
  },
};
