import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Questions fréquentes',
  topics: {
    payment: {
      question: 'Quand dois-je payer ?',
      answer:
        'Au moment d’accepter une offre. Le conducteur n’est payé qu’après la livraison. Votre facture se trouve dans l’onglet Compte.',
    },
    cancellation: {
      question: 'Annuler ou changer de date ?',
      answer:
        'C’est possible jusqu’à l’enlèvement. Ouvrez la réservation pour proposer une autre date ou annuler. Vous voyez le montant remboursé avant de confirmer.',
    },
    codes: {
      question: 'À quoi servent les deux codes ?',
      answer:
        'Le code d’enlèvement garantit que le conducteur est bien celui que vous avez choisi. Le code de livraison prouve la livraison : ne le donnez qu’une fois l’objet arrivé.',
    },
    damage: {
      question: 'Mon objet est abîmé ou perdu',
      answer:
        'Ne confirmez pas la livraison. Ouvrez l’envoi, choisissez « Signaler un problème » et ajoutez des photos. L’argent reste bloqué le temps de notre examen.',
    },
    payout: {
      question: 'Quand le conducteur est-il payé ?',
      answer:
        'Vos gains arrivent dans votre porte-monnaie dès que l’expéditeur confirme la livraison, ou automatiquement sans réponse de sa part. Ils sont virés une fois votre compte bancaire vérifié.',
    },
  },
};
