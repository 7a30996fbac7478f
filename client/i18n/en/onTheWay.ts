export const onTheWay = {
  start: "I'm on my way",
  title: "Tell %{name} you're coming",
  facts: {
    visible: '%{name} sees your arrival time, and where you are to within a kilometre.',
    background: 'It keeps working while you navigate.',
    end: 'It ends at the handover, or when you stop it. We keep no trace of your trip.',
  },
  sharePosition: 'Share my position',
  giveTime: 'Give a time instead',
  timeTitle: 'When will you be there?',
  sendTime: 'Send this time',
  replaces: 'This ends what you are sharing for your stop in %{town}.',
  failures: {
    denied: 'Hayon has no access to your location. Give a time instead.',
    unavailable: "We couldn't find your position. Give a time instead.",
    abroad: "You're too far from France for us to estimate it. Give a time instead.",
  },
  started: "You're on your way.",
  positionShared: '%{name} sees your position and arrival time.',
  positionPaused: 'No signal: %{name} sees your last position until you are back online.',
  timeShared: '%{name} expects you around %{time}.',
  changeTime: 'Change the time',
  withdrawTime: 'Withdraw it',
  sharingPosition: 'Sharing your position',
  systemNotice: 'Until the handover. Open Hayon to stop.',
  stop: 'Stop',
  stopSharing: 'Stop sharing my position',
  startFailed: "We can't follow your position, so it is no longer shared.",
  justNow: 'just now',
  age: '%{duration} ago',
  arrival: {
    position: {
      current: {
        title: 'Arriving around %{time}',
        message: '%{distance} to %{town} · updated %{age}',
      },
      stale: {
        title: 'Last seen %{age}',
        message:
          '%{name} was %{distance} from %{town}, due around %{time}, and may have no signal.',
      },
    },
    time: {
      current: {
        title: 'Expected around %{time}',
        message: '%{name} is on the way to %{town}, and gave this time %{age}.',
      },
      stale: {
        title: 'Was expected around %{time}',
        message: '%{name} gave this time %{age}. Call or write for news.',
      },
    },
  },
};
