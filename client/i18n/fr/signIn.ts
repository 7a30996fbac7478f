import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  headline: 'Quelqu’un fait déjà le trajet.',
  pitch:
    'Glissez un canapé, un vélo ou un carton dans son coffre. Ou rentabilisez vos propres trajets.',
  email: 'E-mail',
  emailPlaceholder: 'vous@example.com',
  emailHint: 'Pas de mot de passe : un code suffit.',
  requestCode: 'Recevoir mon code',
  haveCode: 'J’ai déjà un code',
  codeTitle: 'Consultez vos e-mails',
  codeSentTo: 'Saisissez le code à six chiffres envoyé à %{email}.',
  codeReceivedAt: 'Saisissez le dernier code à six chiffres reçu à %{email}.',
  code: 'Code de connexion',
  submit: 'Se connecter',
  resend: 'Renvoyer un code',
  resendIn: 'Nouveau code dans %{countdown}',
  resent: 'Un nouveau code arrive',
  spamHint: 'Toujours rien ? Pensez à vos spams.',
};
