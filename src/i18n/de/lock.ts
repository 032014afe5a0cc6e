import type { lock as english } from '../en/lock'

export const lock: typeof english = {
  lockedText: 'Ihr Postfach ist gesperrt.',
  wrongPin_one: 'Falsche PIN. Noch {{count}} Versuch.',
  wrongPin_other: 'Falsche PIN. Noch {{count}} Versuche.',
  blockedTitle: 'Zu viele Fehlversuche',
  missingPinTitle: 'Bestätigen Sie, dass Sie es sind',
  blockedText:
    'Zum Öffnen brauchen Sie jetzt einen Code per E-Mail. Ihre Briefe bleiben erhalten, auch die noch nicht gesendeten.',
  prompt: 'Siegelpost entsperren',
  rememberPin: 'Ich weiß meine PIN wieder',
  recoveryHint: 'In beiden Fällen schicken wir zuerst einen Code an Ihre Anmeldeadresse.',
  passcodeHint: 'Bis zum Zurücksetzen öffnen Sie Ihr Postfach mit der Displaysperre dieses Geräts.',
  noPasscodeHint:
    'Dieses Gerät hat keine Displaysperre. Ihr Postfach bleibt deshalb bis zum Zurücksetzen gesperrt.',
  unlockWithPasscode: 'Mit Displaysperre öffnen',
  pinChangeSaved: 'Ihre PIN wurde doch geändert. Ab jetzt gilt die neue PIN.',
  pinChangeNotSaved: 'Ihre PIN wurde nicht geändert. Es gilt weiter die bisherige PIN.',
}
