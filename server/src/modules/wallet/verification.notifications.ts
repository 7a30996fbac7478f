import type { Verification } from '../../integrations/payment/payment-gateway.js';
import type { Notification } from '../notifications/notification.js';
import { createWalletNotification } from './wallet.notifications.js';

/** `pending` follows the user's own visit to the provider's page, so it needs no notification. */
const TEXTS_BY_STATUS: Partial<Record<Verification['status'], Notification['texts']>> = {
  verification_required: {
    en: {
      title: 'Verify your identity to be paid',
      body: 'Our payment provider needs to check who you are. Open your wallet to start: your earnings wait for you.',
    },
    fr: {
      title: 'Vérifiez votre identité pour recevoir vos gains',
      body: 'Notre prestataire de paiement doit vérifier qui vous êtes. Rendez-vous dans votre porte-monnaie\u00A0: vos gains vous attendent.',
    },
  },
  verified: {
    en: {
      title: 'Your identity is verified',
      body: 'Senders now see it on your profile.',
    },
    fr: {
      title: 'Votre identité est vérifiée',
      body: 'Les expéditeurs le voient désormais sur votre profil.',
    },
  },
  refused: {
    en: {
      title: "Your identity couldn't be verified",
      body: 'Your earnings stay in your wallet. Contact support from the app and we will help.',
    },
    fr: {
      title: 'Votre identité n’a pas pu être vérifiée',
      body: 'Vos gains restent dans votre porte-monnaie. Contactez l’assistance depuis l’application, nous vous aiderons.',
    },
  },
};

export function createVerificationNotifications(
  userId: string,
  status: Verification['status'],
): Notification[] {
  const texts = TEXTS_BY_STATUS[status];
  return texts ? [createWalletNotification(userId, texts)] : [];
}
