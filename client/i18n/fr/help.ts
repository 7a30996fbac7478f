import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Questions fréquentes',
  topics: {
    payment: {
      question: 'Quand dois-je payer ?',
      answer:
        'En acceptant une offre. L’argent est conservé, et le conducteur ne le reçoit qu’après la livraison. Votre facture est dans Compte.',
    },
    cancellation: {
      question: 'Annuler ou changer de date ?',
      answer:
        'C’est possible jusqu’à l’enlèvement. Ouvrez la réservation pour proposer une autre date ou annuler. Le remboursement exact s’affiche avant de confirmer.',
    },
    codes: {
      question: 'À quoi servent les deux codes ?',
      answer:
        'Le code d’enlèvement montre que le conducteur est bien celui que vous avez réservé. Le code de livraison prouve la livraison : ne le donnez qu’une fois l’objet arrivé.',
    },
    damage: {
      question: 'Mon objet est abîmé ou perdu',
      answer:
        'Ne confirmez pas la livraison. Ouvrez l’envoi, choisissez « Signaler un problème » et ajoutez des photos. L’argent reste bloqué le temps de notre examen.',
    },
    payout: {
      question: 'Quand le conducteur est-il payé ?',
      answer:
        'Le prix arrive dans votre porte-monnaie quand l’expéditeur confirme la livraison, ou automatiquement s’il ne dit rien. Il est ensuite viré, une fois votre compte bancaire vérifié.',
    },
  },
};
