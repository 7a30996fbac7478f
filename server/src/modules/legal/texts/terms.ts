import { formatEuros } from '../../../common/locale.js';
import { LATE_DRIVER_SHARE_PERCENT } from '../../cancellation/cancellation-terms.js';
import { MIN_SERVICE_FEE_CENTS, SERVICE_FEE_PERCENT } from '../../parcels/rules/pricing.js';
import { CONFIRMATION_HOURS } from '../../parcels/rules/transitions.js';
import { FREE_CANCELLATION_NOTICE_HOURS } from '../../parcels/rules/window.js';
import { PAYOUT_DELAY_HOURS } from '../../wallet/payout-plan.js';
import type { LegalPage } from '../legal-page.js';

export const TERMS_PAGE: LegalPage = {
  en: (operator) => ({
    title: 'Terms of use',
    introduction: `Hayon is run by ${operator.name}. You accept these terms when you sign in.`,
    sections: [
      {
        heading: 'What Hayon does',
        paragraphs: [
          'Hayon introduces senders to drivers who are already making the trip. It does not carry anything itself: the sender and the driver agree the delivery with each other.',
          'Parcels are listed by detour, distance or price, as the driver chooses. Nobody can pay for a better position. Only the two parties of a completed delivery can review each other.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be an adult, give true details, and say so if you act as a professional. Consumer law applies between you and a professional, but not between two individuals.',
          'We can remove a listing or suspend an account that breaks these terms or the law. We give the reason, and you can contest it through Support.',
        ],
      },
      {
        heading: 'What each party promises',
        items: [
          'The sender describes the item truthfully, packs it for the trip and sends nothing on the list of prohibited items.',
          'The driver has a valid licence and insurance for the trip, and any carrier’s licence that their activity needs.',
          'Both agree the price and pay in the app only. The delivery code is given only once the item has arrived.',
        ],
      },
      {
        heading: 'Price and payment',
        paragraphs: [
          `The sender pays the agreed price, any extended cover, and a service fee of ${SERVICE_FEE_PERCENT} % of the price, at least ${formatEuros(MIN_SERVICE_FEE_CENTS, 'en')}, VAT included. The card is charged at booking, and ${operator.paymentProvider} holds the money.`,
          `The driver earns the whole price when the sender confirms the delivery, or ${CONFIRMATION_HOURS} hours after it if no problem is reported. It is transferred ${PAYOUT_DELAY_HOURS} hours later, once the provider has verified the driver’s identity. A suspension or a contested card payment holds it.`,
        ],
      },
      {
        id: 'cancellation',
        heading: 'Cancelling',
        items: [
          `The sender gets everything back by cancelling more than ${FREE_CANCELLATION_NOTICE_HOURS} hours before the agreed pickup day begins.`,
          `After that, the driver keeps ${LATE_DRIVER_SHARE_PERCENT} % of the total.`,
          'If the driver cancels or does not come, the sender gets everything back.',
        ],
      },
      {
        id: 'taxes',
        heading: 'Tax and social contributions',
        paragraphs: [
          'Drivers are responsible for declaring what they earn. Sharing the cost of your own trip and carrying for profit are treated differently: impots.gouv.fr and urssaf.fr explain both.',
          'Your statements are in the Wallet, and we e-mail last year’s each January. The law may require us to report your earnings to the tax authorities.',
        ],
      },
      {
        heading: 'Problems and disputes',
        paragraphs: [
          'Report a problem from the shipment. An agent hears both parties and decides how the money is divided, which does not limit your legal rights.',
          `If a written complaint to ${operator.email} does not settle a dispute with us, a consumer can turn to our mediator for free: ${operator.mediator}. French law applies.`,
        ],
      },
    ],
  }),
  fr: (operator) => ({
    title: 'Conditions d’utilisation',
    introduction: `Hayon est exploité par ${operator.name}. En vous connectant, vous acceptez ces conditions.`,
    sections: [
      {
        heading: 'Le rôle de Hayon',
        paragraphs: [
          'Hayon met en relation des expéditeurs et des conducteurs qui font déjà le trajet. Hayon ne transporte rien : l’expéditeur et le conducteur conviennent entre eux de la livraison.',
          'Les colis sont classés par détour, distance ou prix, au choix du conducteur. Personne ne peut payer pour être mieux classé. Seules les deux parties d’une livraison terminée peuvent se laisser un avis.',
        ],
      },
      {
        heading: 'Votre compte',
        paragraphs: [
          'Vous devez être majeur, donner des informations exactes et indiquer si vous agissez à titre professionnel. Le droit de la consommation s’applique face à un professionnel, mais pas entre deux particuliers.',
          'Nous pouvons retirer une annonce ou suspendre un compte qui enfreint ces conditions ou la loi. Nous en donnons le motif, que vous pouvez contester auprès de l’assistance.',
        ],
      },
      {
        heading: 'Les engagements de chacun',
        items: [
          'L’expéditeur décrit fidèlement l’objet, l’emballe pour le trajet et n’envoie aucun objet interdit.',
          'Le conducteur a un permis et une assurance valables pour le trajet, ainsi que la licence de transport que son activité exige.',
          'Le prix est convenu et payé uniquement dans l’application. Le code de livraison n’est donné qu’une fois l’objet arrivé.',
        ],
      },
      {
        heading: 'Prix et paiement',
        paragraphs: [
          `L’expéditeur paie le prix convenu, l’éventuelle garantie étendue et des frais de service de ${SERVICE_FEE_PERCENT} % du prix, au minimum ${formatEuros(MIN_SERVICE_FEE_CENTS, 'fr')} TTC. La carte est débitée à la réservation, et ${operator.paymentProvider} conserve les fonds.`,
          `Le conducteur gagne la totalité du prix quand l’expéditeur confirme la livraison, ou ${CONFIRMATION_HOURS} heures après celle-ci si aucun problème n’est signalé. Le virement part ${PAYOUT_DELAY_HOURS} heures plus tard, une fois son identité vérifiée par le prestataire. Une suspension ou un paiement contesté le retient.`,
        ],
      },
      {
        id: 'cancellation',
        heading: 'Annulation',
        items: [
          `L’expéditeur est intégralement remboursé s’il annule plus de ${FREE_CANCELLATION_NOTICE_HOURS} heures avant le début du jour d’enlèvement convenu.`,
          `Passé ce délai, le conducteur conserve ${LATE_DRIVER_SHARE_PERCENT} % du total.`,
          'Si le conducteur annule ou ne vient pas, l’expéditeur est intégralement remboursé.',
        ],
      },
      {
        id: 'taxes',
        heading: 'Impôts et cotisations sociales',
        paragraphs: [
          'Il appartient aux conducteurs de déclarer leurs gains. Partager les frais de son propre trajet et transporter dans un but lucratif relèvent de règles différentes : consultez impots.gouv.fr et urssaf.fr.',
          'Vos relevés sont dans le porte-monnaie, et celui de l’année écoulée vous est envoyé en janvier. La loi peut nous obliger à déclarer vos gains à l’administration fiscale.',
        ],
      },
      {
        heading: 'Problèmes et litiges',
        paragraphs: [
          'Signalez un problème depuis l’envoi. Un conseiller entend les deux parties et décide de la répartition des fonds, sans préjudice de vos droits.',
          `Si une réclamation écrite à ${operator.email} ne règle pas un litige avec nous, tout consommateur peut saisir gratuitement notre médiateur : ${operator.mediator}. Le droit français s’applique.`,
        ],
      },
    ],
  }),
};
