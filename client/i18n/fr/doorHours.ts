import type * as english from '../en/doorHours';

export const doorHours: typeof english.doorHours = {
  anyTime: 'À toute heure',
  and: 'et',
  dayNames: {
    day1: 'lundi',
    day2: 'mardi',
    day3: 'mercredi',
    day4: 'jeudi',
    day5: 'vendredi',
    day6: 'samedi',
    day7: 'dimanche',
  },
  slots: { morning: 'Matin', afternoon: 'Après-midi', evening: 'Soir' },
  slotLimits: '%{startHour}–%{endHour} h',
  recurringSlots: { morning: 'matin', afternoon: 'après-midi', evening: 'soir' },
  allDay: {
    everyDay: 'à toute heure',
    weekdays: 'en semaine',
    weekend: 'le week-end',
    days: '%{days} toute la journée',
  },
  partOfDay: {
    everyDay: '%{slots}, tous les jours',
    weekdays: '%{slots} en semaine',
    weekend: '%{slots} le week-end',
    days: '%{days} %{slots}',
  },
  title: 'Quand y a-t-il quelqu’un ?',
  labels: { pickup: 'Horaires d’enlèvement', drop: 'Horaires de livraison', stop: 'Horaires' },
  subtitles: { pickup: 'Enlèvement · %{town}', drop: 'Livraison · %{town}', stop: '%{town}' },
  presets: { anyTime: 'À toute heure', evenings: 'Le soir', weekends: 'Le week-end' },
};
