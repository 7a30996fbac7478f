import type { handover as english } from '../en/handover';

export const handover: typeof english = {
  saveFailed: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace, puis réessayez.',
  sheet: {
    title: 'Feuille de route',
    offlineHint: 'Les codes partiront plus tard.',
    availableOffline: 'Disponible hors ligne',
    youEarn: 'Pour vous',
    further: '%{distance} plus loin',
    window: 'Dates de l’envoi : %{dates}',
    contact: 'Votre contact',
    openInMaps: 'Itinéraire',
    callSender: 'Appeler l’expéditeur',
    noApp: 'Aucune application de ce téléphone ne peut l’ouvrir.',
    showCode: 'À montrer sur place',
    review: 'Noter l’expéditeur',
    help: 'Obtenir de l’aide',
    cancel: 'Annuler cette livraison',
  },
  pickup: {
    stop: '1 · Enlèvement',
    title: 'Confirmer l’enlèvement',
    prompt: 'Saisissez le code d’enlèvement',
    hint: 'Vérifiez que %{name} a le même code que vous : %{code}.',
    code: 'Code d’enlèvement',
    photo: 'Photo à l’enlèvement',
    submit: 'Colis récupéré',
    done: 'Le colis est à bord',
    doneMessage: 'L’expéditeur est prévenu. Bonne route !',
    refused: 'Code d’enlèvement refusé',
    proof: 'J’ai récupéré ce colis le %{time}, avec le code %{code}.',
  },
  delivery: {
    stop: '2 · Livraison',
    title: 'Confirmer la livraison',
    prompt: 'Saisissez le code de livraison',
    hint: '%{name} vous le donne après avoir vérifié l’objet.',
    code: 'Code de livraison',
    photo: 'Photo à la livraison',
    submit: 'Colis livré',
    done: 'Le colis est livré',
    doneMessage:
      'Bravo ! Vous recevrez %{price} dans votre porte-monnaie une fois la livraison confirmée.',
    refused: 'Code de livraison refusé',
    proof: 'J’ai livré ce colis le %{time}, et on m’a donné le code %{code}.',
  },
  photo: {
    hint: 'Cadrez l’objet en entier : la photo vous protège en cas de litige.',
    required: 'Il ne manque que la photo de l’objet.',
    taken: 'Votre photo de l’objet',
    retake: 'Reprendre',
    allowCamera: 'Autoriser l’appareil photo',
    cameraFailed: 'L’appareil photo ne répond pas',
  },
  queued: {
    title: 'Enregistré, pas encore vérifié',
    message:
      'Le code, la photo et l’heure sont conservés sur ce téléphone. Ouvrez Hayon au retour du réseau : nous vérifierons le code.',
    notice: 'Ouvrez Hayon au retour du réseau : nous vérifierons le code.',
    discardMessage: 'Pour valider cette étape, il faudra ressaisir le code et reprendre une photo.',
    savedAt: 'Enregistré à %{time}',
  },
  refusal: {
    message:
      'Le code enregistré pour « %{title} » n’a pas été accepté : cette étape n’est donc pas validée. Votre photo est conservée.',
    retype: 'Ressaisir le code',
    open: 'Voir la marche à suivre',
    later: 'Plus tard',
  },
  lock: {
    title: 'Trop de codes incorrects',
    message: 'En attendant, vérifiez le code avec l’expéditeur. Votre photo est conservée.',
    tryAgainIn: 'Nouvel essai dans',
    notice: 'Trop de codes incorrects. Nouvel essai dans %{countdown}.',
    blocked: 'Pour protéger le colis, seule notre assistance peut désormais débloquer cette étape.',
    ended: 'Il y a eu trop d’essais. Vous pouvez maintenant réessayer.',
  },
  closed: {
    title: 'Cette livraison a changé',
    messages: {
      cancelled:
        'Elle a été annulée : plus aucun code n’est accepté. Si vous avez l’objet, prévenez l’assistance.',
      disputed:
        'Un problème a été signalé : plus aucun code n’est accepté. Indiquez à l’assistance où se trouve l’objet.',
    },
    dismiss: 'J’ai compris',
    sendProof: 'Envoyer ma preuve',
    discard: 'Supprimer code et photo',
    discardTitle: 'Supprimer le code et la photo ?',
    discardMessage: 'Vous ne pourrez plus les transmettre à l’assistance.',
  },
  outcome: {
    awaitingConfirmation:
      'Vous recevrez %{price} dès que l’expéditeur confirme, ou d’ici le %{deadline} si aucun problème n’est signalé.',
    earned: 'Vous avez gagné %{price}',
    saved: 'Et cette livraison a évité environ %{saving} de CO₂.',
    openWallet: 'Voir mon porte-monnaie',
    cancelled: 'Cette livraison est annulée.',
    cancelledBy: {
      sender: 'L’expéditeur y a renoncé. Une éventuelle indemnité figure dans votre porte-monnaie.',
      driver: 'Vous y avez renoncé et l’expéditeur est remboursé.',
      agent: 'L’assistance Hayon y a mis fin.',
      system: 'Le paiement de l’expéditeur n’a pas abouti.',
    },
  },
};
