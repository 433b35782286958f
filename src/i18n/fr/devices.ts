import type { devicesTexts as englishTexts } from '@/i18n/en/devices';

export const devicesTexts: typeof englishTexts = {
  errors: {
    unreachable:
      'Pas de réponse. Vérifiez que l’appareil est allumé, à portée et libre de toute autre application.',
    silent: 'Le récepteur n’envoie rien. Activez sa sortie NMEA.',
    notConnected: 'L’appareil n’est pas connecté.',
    bluetoothOff: 'Le Bluetooth est désactivé. Activez-le dans les réglages rapides du téléphone.',
    bluetoothDenied:
      'Jalon n’a pas accès au Bluetooth. Autorisez-le dans les réglages du téléphone.',
    bluetoothUnsupported: 'Ce téléphone ne permet pas ce type de connexion Bluetooth.',
  },
};
