import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  starCount: { one: '%{count} étoile', other: '%{count} étoiles' },
  ratings: {
    veryPoor: 'Très décevant',
    poor: 'Décevant',
    fair: 'Correct',
    good: 'Bien',
    excellent: 'Excellent',
  },
  roles: { sender: 'Expéditeur', driver: 'Conducteur' },
  form: {
    title: 'Votre avis',
    question: 'Comment ça s’est passé avec %{name} ?',
    starsHint: 'Touchez une étoile',
    starsRequired: 'Choisissez de 1 à 5 étoiles.',
    text: 'Commentaire',
    textHint: 'Il apparaîtra sur son profil, avec votre nom.',
    placeholders: {
      driver: 'À l’heure ? Aux petits soins pour votre colis ?',
      sender: 'Colis conforme ? Personne facile à joindre ?',
    },
    submit: 'Publier l’avis',
    published: 'Merci pour votre avis',
    publishedHint: 'Il aidera les prochains membres à choisir en confiance.',
    nobodyToReview: 'Aucun avis à laisser',
  },
  profile: {
    memberSince: 'Depuis %{month}',
    shipmentCount: { one: '%{count} colis envoyé', other: '%{count} colis envoyés' },
    empty: 'Aucun avis pour le moment',
    ownEmpty: 'Vos avis apparaîtront ici',
    emptyHint: 'Expéditeur et conducteur s’évaluent après chaque livraison terminée.',
  },
};
