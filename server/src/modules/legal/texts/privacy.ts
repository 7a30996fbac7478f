import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../auth/auth.mails.js';
import { MAX_SESSION_IDLE_DAYS } from '../../auth/sessions.service.js';
import {
  NOTIFICATION_RETENTION_DAYS,
  UNATTACHED_PHOTO_RETENTION_DAYS,
} from '../../cleanup/cleanup.service.js';
import type { LegalPage } from '../legal-page.js';

export const PRIVACY_PAGE: LegalPage = {
  en: (operator) => ({
    title: 'Privacy',
    introduction: `${operator.name}, ${operator.address}, is responsible for your data. We do not sell it, show no advertising and use no trackers.`,
    sections: [
      {
        heading: 'What we collect, and why',
        items: [
          'To provide the service: your e-mail, name, phone, photo, vehicle, company ID, addresses and contacts, parcels, alerts, invitations, offers, messages, reviews and support requests.',
          'To meet our legal duties: payments, payouts, invoices, billing details, and your acceptance of the terms.',
          'To keep accounts safe, which is our legitimate interest: your signed-in devices, crash reports without personal data, and your IP address, only to limit how many codes and reports it sends.',
          'With your permission: your position, when you search near you or share that you are on your way, and a token for notifications.',
        ],
        paragraphs: [
          `Card numbers, IBANs and identity documents go straight to ${operator.paymentProvider}, which also gets your name and e-mail. We keep only a reference, the result of the identity check, the last digits and a saved card’s brand and expiry.`,
        ],
      },
      {
        heading: 'Who sees it',
        items: [
          'Other users see your public profile and your listings, with their towns and rounded positions.',
          'A sender can invite you if you have delivered for them, or if you chose “Let senders find me” on an alert that suits their parcel. They then see that alert’s end towns and days, never a street or a position.',
          'Addresses and phone numbers are shown to the other party only during a booking.',
          'While you share your position, the sender sees it rounded, and the person at the door sees your arrival time.',
          'Our agents see what they need to answer you, settle a dispute or review a report, including the chat concerned.',
          `Our host, our e-mail provider, ${operator.paymentProvider} and, for a claim, ${operator.insurer} process data for their task. Google draws the map, and Apple or Google delivers notifications, possibly from outside the European Union.`,
        ],
      },
      {
        heading: 'How long we keep it',
        items: [
          `A sign-in code: ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'A shared position: until the sharing ends.',
          `The text of a notification: ${NOTIFICATION_RETENTION_DAYS} days.`,
          `A photo that you never attached: ${UNATTACHED_PHOTO_RETENTION_DAYS} days.`,
          `A signed-in device: ${MAX_SESSION_IDLE_DAYS} days after its last use.`,
          'Invoices and payment records: as long as accounting law requires.',
          'The rest: until you delete your account, apart from what the page on deletion lists.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `You can correct, download or delete your data in the app, under Account. To object to a use or to restrict it, write to ${operator.email}. You can also complain to the CNIL, at cnil.fr.`,
        ],
      },
    ],
  }),
  fr: (operator) => ({
    title: 'Confidentialité',
    introduction: `${operator.name}, ${operator.address}, est responsable du traitement de vos données. Nous ne les vendons pas, et n’utilisons ni publicité ni traceur.`,
    sections: [
      {
        heading: 'Ce que nous collectons, et pourquoi',
        items: [
          'Pour fournir le service : vos e-mail, nom, téléphone, photo, véhicule, numéro d’entreprise, adresses et contacts, colis, alertes, invitations, offres, messages, avis et demandes d’assistance.',
          'Pour respecter nos obligations légales : les paiements, les virements, les factures, vos coordonnées de facturation et votre acceptation des conditions.',
          'Pour protéger les comptes, dans notre intérêt légitime : vos appareils connectés, des rapports d’erreur sans donnée personnelle et votre adresse IP, uniquement pour limiter le nombre de codes et de rapports envoyés.',
          'Avec votre accord : votre position, quand vous cherchez autour de vous ou indiquez être en route, et un jeton pour les notifications.',
        ],
        paragraphs: [
          `Les numéros de carte, IBAN et pièces d’identité vont directement à ${operator.paymentProvider}, qui reçoit aussi vos nom et e-mail. Nous ne gardons qu’une référence, le résultat de la vérification d’identité, les derniers chiffres, et la marque et l’expiration d’une carte enregistrée.`,
        ],
      },
      {
        heading: 'Qui y a accès',
        items: [
          'Les autres utilisateurs voient votre profil public et vos annonces, avec leurs villes et des positions arrondies.',
          'Un expéditeur peut vous inviter si vous avez déjà livré pour lui, ou si vous avez rendu visible une alerte qui convient à son colis. Il voit alors les villes de départ et d’arrivée et les jours de cette alerte, jamais une rue ni une position.',
          'Les adresses et numéros de téléphone ne sont montrés à l’autre partie que pendant une réservation.',
          'Quand vous partagez votre position, l’expéditeur la voit arrondie, et la personne sur place voit votre heure d’arrivée.',
          'Nos conseillers voient ce qu’il leur faut pour vous répondre, régler un litige ou examiner un signalement, y compris la conversation concernée.',
          `Notre hébergeur, notre service d’e-mail, ${operator.paymentProvider} et, en cas de sinistre, ${operator.insurer} traitent les données utiles à leur mission. Google affiche la carte, et Apple ou Google achemine les notifications, parfois hors de l’Union européenne.`,
        ],
      },
      {
        heading: 'Durées de conservation',
        items: [
          `Un code de connexion : ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'Une position partagée : jusqu’à la fin du partage.',
          `Le texte d’une notification : ${NOTIFICATION_RETENTION_DAYS} jours.`,
          `Une photo jamais jointe : ${UNATTACHED_PHOTO_RETENTION_DAYS} jours.`,
          `Un appareil connecté : ${MAX_SESSION_IDLE_DAYS} jours après sa dernière utilisation.`,
          'Les factures et paiements : la durée qu’imposent les règles comptables.',
          'Le reste : jusqu’à la suppression du compte, hormis ce qu’indique la page qui lui est consacrée.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          `Vous pouvez corriger, télécharger ou supprimer vos données dans l’application, sous Compte. Pour vous opposer à un traitement ou le limiter, écrivez à ${operator.email}. Vous pouvez aussi saisir la CNIL, sur cnil.fr.`,
        ],
      },
    ],
  }),
};
