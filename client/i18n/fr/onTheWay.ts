import type { onTheWay as english } from '../en/onTheWay';

export const onTheWay: typeof english = {
  start: 'Je suis en route',
  title: 'Prévenez %{name}',
  facts: {
    visible: '%{name} voit votre heure d’arrivée et votre position, à un kilomètre près.',
    background: 'Le partage continue pendant que vous suivez votre GPS.',
    end: 'Il s’arrête à la remise, ou quand vous le décidez. Votre trajet n’est pas conservé.',
  },
  sharePosition: 'Partager ma position',
  giveTime: 'Indiquer plutôt une heure',
  timeTitle: 'À quelle heure arrivez-vous ?',
  sendTime: 'Envoyer cette heure',
  replaces: 'Cela met fin au partage en cours (%{town}).',
  failures: {
    denied: 'Hayon n’a pas accès à votre position. Indiquez plutôt une heure.',
    unavailable: 'Votre position est introuvable. Indiquez plutôt une heure.',
    abroad: 'Vous êtes trop loin de la France pour une estimation. Indiquez plutôt une heure.',
  },
  started: 'Vous êtes en route.',
  positionShared: '%{name} voit votre position et votre heure d’arrivée.',
  positionPaused: 'Pas de réseau : %{name} voit votre dernière position en attendant.',
  timeShared: '%{name} vous attend vers %{time}.',
  changeTime: 'Modifier l’heure',
  withdrawTime: 'Retirer',
  sharingPosition: 'Position partagée',
  systemNotice: 'Jusqu’à la remise. Ouvrez Hayon pour arrêter.',
  stop: 'Arrêter',
  stopSharing: 'Arrêter de partager ma position',
  startFailed: 'Impossible de suivre votre position : elle n’est plus partagée.',
  justNow: 'à l’instant',
  age: 'il y a %{duration}',
  arrival: {
    position: {
      current: {
        title: 'Arrivée vers %{time}',
        message: '%{town} à %{distance} · mis à jour %{age}',
      },
      stale: {
        title: 'Actualisé %{age}',
        message: '%{name} était à %{distance} de l’arrivée (%{town}), prévue vers %{time}.',
      },
    },
    time: {
      current: {
        title: 'Arrivée vers %{time}',
        message: '%{name} roule vers %{town}. Heure indiquée %{age}.',
      },
      stale: {
        title: 'L’arrivée était prévue vers %{time}',
        message: '%{name} a indiqué cette heure %{age}. Appelez ou écrivez pour en savoir plus.',
      },
    },
  },
};
