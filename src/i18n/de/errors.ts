import type { errors as english } from '../en/errors'

export const errors: typeof english = {
  unreachable:
    'Siegelpost ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  refused:
    'Die Anfrage wurde auf dem Weg zu Siegelpost abgewiesen. Versuchen Sie es in einem anderen Netz.',
  unexpected: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
  invalidCharacter: 'Der Text enthält ein unsichtbares Zeichen, das sich nicht senden lässt.',
  crashTitle: 'Das hat nicht geklappt',
  crashText: 'Ihre Briefe und Entwürfe bleiben erhalten. Bitte versuchen Sie es erneut.',
  startupTitle: 'Ihr Postfach ließ sich nicht öffnen',
  startupText:
    'Der geschützte Speicher dieses Geräts antwortet nicht. Es wurde nichts gelöscht. Versuchen Sie es erneut oder starten Sie das Gerät neu.',
}
