import type { account as english } from '../en/account';

export const account: typeof english = {
  signedInAs: 'Session ouverte avec %{email}',
  stats: { deliveries: { one: 'Livraison', other: 'Livraisons' }, co2Saved: 'CO₂ évité (est.)' },
  menuGroups: {
    money: 'Paiements',
    profile: 'Vos informations',
    settings: 'Réglages',
    help: 'Aide',
  },
  menu: {
    wallet: 'Porte-monnaie',
    profile: 'Profil',
    vehicle: 'Véhicule',
    ratings: 'Avis reçus',
    notifications: 'Notifications',
    preferences: 'Langue et apparence',
    support: 'Assistance',
    replyCount: { one: '%{count} réponse', other: '%{count} réponses' },
    devices: 'Appareils',
    data: 'Mes données',
    blockedUsers: 'Personnes bloquées',
    credits: 'Sources des données',
    deleteAccount: 'Supprimer le compte',
  },
  suspension: {
    contest: 'Voir le motif ou contester',
    title: 'Votre compte est suspendu.',
    message:
      'Vous pouvez terminer vos livraisons en cours, mais pas publier, faire une offre ni démarrer une conversation.',
  },
  setup: {
    title: 'Créez votre profil',
    introduction:
      'On aime savoir à qui l’on confie un colis. Un seul profil suffit pour envoyer et pour livrer.',
    vehicle: 'Vous prenez la route ?',
    vehicleHint:
      'Ajoutez votre véhicule pour voir les colis qui y entrent. Vous pourrez le faire plus tard.',
  },
  profile: {
    changePhoto: 'Changer',
    displayName: 'Nom affiché',
    displayNameHint: 'Un prénom et une initiale suffisent.',
    phone: 'Téléphone',
    phoneHint: 'Partagé seulement après une réservation.',
    accountType: 'Type de compte',
    accountTypes: { individual: 'Particulier', professional: 'Professionnel' },
    companyId: 'Numéro d’entreprise',
    companyIdHint: 'Votre SIREN, SIRET ou numéro de TVA.',
    change: 'Changer',
    changeEmail: 'Changer d’e-mail',
    photo: 'Photo',
    photoChanged: 'Modifiée',
    conflict:
      'Votre profil a été modifié sur un autre appareil. Vérifiez-le, puis enregistrez de nouveau.',
    emailHint: 'Il sert à vous connecter. Les autres membres ne le voient jamais.',
    saved: 'Profil enregistré',
  },
  vehicle: {
    introduction:
      'Pour repérer les colis qui y entrent et remplir vos trajets. Seul son type apparaît sur votre profil.',
    none: 'Pas de véhicule',
    limits: 'Votre capacité maximale',
    limitsHint: 'Ajustez-la à la place dont vous disposez.',
    maxLengthCm: 'Longueur',
    maxVolumeM3: 'Volume',
    maxLoadKg: 'Charge',
    identity: 'Pour le reconnaître',
    identityHint: 'Visible par l’expéditeur et ses contacts, le temps d’une réservation.',
    model: 'Modèle',
    color: 'Couleur',
    plate: 'Immatriculation',
    examples: { model: 'Ex. : Renault Kangoo', color: 'Ex. : blanc', plate: 'Ex. : AB-123-CD' },
    conflict:
      'Votre véhicule a été modifié sur un autre appareil. Vérifiez-le, puis enregistrez de nouveau.',
    saved: 'Véhicule enregistré',
  },
  email: {
    heading: 'Votre nouvel e-mail',
    introduction: 'Pour l’instant, vous vous connectez avec %{email}.',
    newEmail: 'Nouvel e-mail',
    newEmailHint: 'Vous y recevrez un code de confirmation.',
    requestCode: 'Recevoir un code',
    confirm: 'Changer mon e-mail',
    useAnother: 'Utiliser une autre adresse',
    changed: 'E-mail modifié',
  },
  freshCode: {
    title: 'Confirmez que c’est bien vous',
    reason: 'Cela protège votre compte et vos gains.',
    code: 'Code de confirmation',
    confirm: 'Confirmer',
  },
  devices: {
    introduction:
      'Votre compte est ouvert sur ces appareils. Si l’un d’eux n’est pas à vous, déconnectez les autres.',
    current: 'Cet appareil',
    unnamed: 'Appareil sans nom',
    lastUsed: 'Utilisé vers le %{date}',
    signedInOn: 'Connecté le %{date}',
    noOthers: 'Votre compte n’est ouvert nulle part ailleurs.',
    signOutOthers: 'Déconnecter les autres appareils',
    question: {
      one: 'Déconnecter l’autre appareil ?',
      other: 'Déconnecter %{count} autres appareils ?',
    },
    consequence: 'Pour s’y reconnecter, il faudra un nouveau code, envoyé par e-mail.',
    confirm: 'Déconnecter',
    done: 'Autres appareils déconnectés',
  },
  data: {
    heading: 'Récupérez vos données',
    introduction:
      'Un fichier ZIP réunit ce que Hayon conserve sur vous : des fichiers JSON et vos photos.',
    contents: {
      profile: { title: 'Votre compte', detail: 'Profil, adresses, alertes, appareils et avis.' },
      activity: {
        title: 'Votre activité',
        detail: 'Colis, offres, messages envoyés et demandes à l’assistance.',
      },
      money: { title: 'Votre argent', detail: 'Paiements, gains, virements et factures.' },
      photos: {
        title: 'Vos photos',
        detail: 'Toutes celles que vous avez ajoutées, en taille réelle.',
      },
    },
    warning: 'Ce fichier contient vos adresses et votre téléphone. Gardez-le en lieu sûr.',
    download: 'Télécharger mes données',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter sans tout envoyer ?',
    unsentMessages: {
      one: '%{count} message n’a pas été envoyé.',
      other: '%{count} messages n’ont pas été envoyés.',
    },
    unsentCodes: {
      one: '%{count} code d’enlèvement ou de livraison n’a pas été validé.',
      other: '%{count} codes d’enlèvement ou de livraison n’ont pas été validés.',
    },
    consequence: 'La déconnexion efface tout ce qui est en attente sur ce téléphone.',
    confirm: 'Me déconnecter quand même',
    cancel: 'Ne pas me déconnecter',
  },
  preferences: {
    language: 'Langue',
    languageHint: 'Elle s’applique aussi aux notifications et aux e-mails.',
    languages: { system: 'Langue du téléphone', en: 'English', fr: 'Français' },
    appearance: 'Apparence',
    appearances: { system: 'Automatique', light: 'Claire', dark: 'Sombre' },
  },
  blocks: {
    block: 'Bloquer',
    unblock: 'Débloquer',
    question: 'Bloquer %{name} ?',
    consequence:
      'Vous ne pourrez plus échanger de messages ni d’offres. Une livraison déjà réservée est maintenue, et la conversation reste ouverte jusqu’à la fin.',
    blocked: 'Vous avez bloqué %{name}',
    unblocked: 'Vous avez débloqué %{name}',
    introduction: 'Ces personnes ne peuvent ni vous écrire ni faire d’offre sur vos colis.',
    empty: 'Vous n’avez bloqué personne',
    emptyHint: 'Si quelqu’un vous importune, bloquez-le depuis son profil.',
  },
  credits: {
    introduction:
      'La recherche de lieux repose sur des données ouvertes, que nous combinons et adaptons. Merci à ceux qui les publient.',
    towns: {
      title: 'Communes et codes postaux',
      source: 'Etalab, d’après l’Insee et La Poste',
      licence: 'Licence Ouverte',
    },
    positions: { title: 'Position des communes', source: 'GeoNames', licence: 'CC BY 4.0' },
    streets: {
      title: 'Rues',
      source: 'Base Adresse Nationale, selon disponibilité',
      licence: 'Licence Ouverte',
    },
    others:
      'La carte est fournie par Google Maps. La police est Inter (SIL Open Font License) et les icônes sont celles de Feather (licence MIT).',
  },
  deletion: {
    heading: 'Avant de partir',
    introduction: 'La suppression du compte est définitive. Voici ce qu’elle entraîne.',
    erased: 'Vos données personnelles sont effacées',
    erasedHint: 'Nom, e-mail, téléphone, adresses, contacts, photos, alertes et avis reçus.',
    cancelled: 'Vos annonces et offres prennent fin',
    openParcelCount: {
      one: '%{count} colis publié sera annulé.',
      other: '%{count} colis publiés seront annulés.',
    },
    openOfferCount: {
      one: '%{count} offre sera retirée.',
      other: '%{count} offres seront retirées.',
    },
    kept: 'Les messages et les paiements restent',
    keptHint:
      'Ils affichent « Utilisateur supprimé » à la place de votre nom. La loi nous oblige à conserver vos factures telles quelles.',
    owed: 'Nous vous devons encore %{amount}.',
    claimed: 'Votre demande d’indemnisation de %{amount} est en cours.',
    owedWithAccount:
      'Toute somme due sera virée sur votre compte ••••\u00A0%{last4}, même après votre départ.',
    owedWhileSuspended:
      'Cette somme est retenue pendant votre suspension. Écrivez-nous d’abord : une fois le compte supprimé, vous ne pourrez plus contester la décision.',
    owedWithoutAccount:
      'Ajoutez un compte bancaire valide pour recevoir cette somme, sinon vous y renoncez.',
    addAccount: 'Ajouter un compte bancaire',
    action: 'Supprimer mon compte',
    forfeitAction: 'Renoncer à %{amount} et supprimer',
    question: 'Supprimer votre compte ?',
    consequence: 'Toutes vos sessions seront fermées et vos données définitivement effacées.',
    forfeitConsequence: 'Vous renoncez à %{amount}, et vos données seront définitivement effacées.',
    confirm: 'Supprimer définitivement',
    cancel: 'Garder mon compte',
    done: 'Votre compte a été supprimé',
    blocked: 'La suppression doit encore attendre',
    blockedHint: {
      one: 'On compte sur vous pour une livraison en cours. Revenez lorsqu’elle sera effectuée ou annulée.',
      other:
        'On compte sur vous pour %{count} livraisons en cours. Revenez lorsqu’elles seront effectuées ou annulées.',
    },
    onHold:
      'Votre compte bancaire vient de changer. Pour protéger votre argent, la suppression sera possible à partir du %{date}.',
    onHoldAdvice: 'Ce n’était pas vous ?',
    checkDevices: 'Vérifier vos appareils',
    roles: { sender: 'Vous l’envoyez', driver: 'Vous le livrez' },
  },
};
