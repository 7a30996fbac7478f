import type { LegalPage } from '../legal-page.js';

export const DELETE_ACCOUNT_PAGE: LegalPage = {
  en: (operator) => ({
    title: 'Deleting your account',
    introduction: `In the Hayon app, open Account and choose “Delete account”, at the bottom. If you no longer have the app, write to ${operator.email} from your account’s address.`,
    sections: [
      {
        heading: 'Before you do',
        items: [
          'Finish or cancel any booked delivery.',
          'If you have just changed your payout account, wait for its security hold to end.',
          'Money in your Wallet goes to your payout account. Without one, you are asked whether to give it up.',
          'Download your invoices and statements, since a deletion cannot be undone.',
        ],
      },
      {
        heading: 'What is erased at once',
        paragraphs: [
          'Your name, e-mail, phone, vehicle, addresses, contacts, saved cards, photos, drafts and alerts, and the reviews that you received.',
        ],
      },
      {
        heading: 'What is kept',
        items: [
          'Invoices, with the name and address printed on them, and payment records, as long as accounting law requires.',
          'Messages, offers, parcel titles and towns, and the stars that you gave, for the other party. They show “Deleted user”.',
          'Evidence for a dispute, until that delivery is finished.',
          'Your exchanges with Support, without their photos.',
          'The reference of your payout account, until you are owed nothing.',
          'For a suspended account, a fingerprint of the e-mail, so that signing up again does not lift the suspension.',
        ],
      },
    ],
  }),
  fr: (operator) => ({
    title: 'Supprimer votre compte',
    introduction: `Dans l’application Hayon, ouvrez Compte et choisissez « Supprimer le compte », tout en bas. Si vous n’avez plus l’application, écrivez à ${operator.email} depuis l’adresse de votre compte.`,
    sections: [
      {
        heading: 'Avant de commencer',
        items: [
          'Terminez ou annulez toute livraison réservée.',
          'Si vous venez de changer de compte bancaire, attendez la fin du délai de sécurité.',
          'Le solde de votre porte-monnaie est viré sur votre compte bancaire. Sans compte, il vous est proposé d’y renoncer.',
          'Téléchargez vos factures et vos relevés, car la suppression est définitive.',
        ],
      },
      {
        heading: 'Ce qui est effacé aussitôt',
        paragraphs: [
          'Vos nom, e-mail, téléphone, véhicule, adresses, contacts, cartes enregistrées, photos, brouillons et alertes, ainsi que les avis reçus.',
        ],
      },
      {
        heading: 'Ce qui est conservé',
        items: [
          'Les factures, avec le nom et l’adresse qui y figurent, et les paiements, pour la durée qu’imposent les règles comptables.',
          'Les messages, les offres, les titres et villes des colis et les notes données, pour l’autre partie. Ils affichent « Utilisateur supprimé ».',
          'Les preuves d’un litige, jusqu’à la fin de la livraison concernée.',
          'Vos échanges avec l’assistance, sans leurs photos.',
          'La référence de votre compte bancaire, tant qu’une somme vous est due.',
          'Pour un compte suspendu, une empreinte de l’e-mail, afin qu’une nouvelle inscription ne lève pas la suspension.',
        ],
      },
    ],
  }),
};
