import type {account as english} from '../en/account';

export const account: typeof english = {
  nameErrors: {
    required: 'Gib einen Namen ein.',
    tooShort: 'Verwende mindestens 2 Zeichen.',
    tooLong: 'Verwende höchstens 30 Zeichen.',
  },
  signIn: {
    tagline: 'Das Snooker-Scoreboard mit Ansage.',
    sampleCall: '„Einhundertsiebenundvierzig“',
    features: {
      voice: 'Jedes Break angesagt',
      record: 'Deine Bilanz im Blick',
      community: 'Clubs und Spieler finden',
    },
    email: 'E-Mail',
    emailPlaceholder: 'du@example.com',
    sendCode: 'Code per E-Mail senden',
    continueAsGuest: 'Ohne Konto zählen',
    offline: 'Ohne Konto kannst du trotzdem zählen.',
    expired:
      'Bitte melde dich erneut an. Deine Bilanz ist auf diesem Handy sicher.',
    codeTitle: 'Schau in dein Postfach',
    codeSent: 'Dein sechsstelliger Code ging an',
    code: 'Sechsstelliger Code',
    codeLifetime: 'Der Code gilt 10 Minuten.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in %{time}',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  profile: {
    setupTitle: 'Profil einrichten',
    editTitle: 'Profil bearbeiten',
    visibility:
      'Andere sehen Name, Spielstärke und Bilanz, aber nie deine E-Mail-Adresse.',
    displayName: 'Anzeigename',
    country: 'Heimatland',
    skill: 'Spielstärke',
    openToPlay: 'Offen für Spiele',
    openToPlayHint: 'Spieler in der Nähe finden dich',
    locationNeeded:
      'Gib einen Stammclub oder eine Gegend an, damit dich Spieler in der Nähe finden.',
    homeVenue: 'Stammclub',
    finishSetup: "Los geht's",
    save: 'Profil speichern',
    saved: 'Profil gespeichert.',
    offline: 'Zum Speichern brauchst du eine Verbindung.',
  },
  area: {
    title: 'Gegend',
    notSet: 'Nicht angegeben',
    stored: 'Auf 2 km genau gespeichert',
    postcode: 'Postleitzahl',
    hint: 'Wird auf 2 km genau gespeichert und anderen nie gezeigt.',
    search: 'Gegend suchen',
    unknown: 'Diese Postleitzahl kennen wir nicht. Versuche eine aus der Nähe.',
    remove: 'Gegend entfernen',
  },
  settings: {
    title: 'Einstellungen',
    guest: 'Gast',
    changeName: 'Namen ändern',
    signInHint: 'Sichere deine Bilanz und triff Spieler',
    voice: 'Stimme',
    speechRate: 'Sprechtempo',
    playSample: 'Hörprobe',
    sampleCall: 'Alex zweiundsiebzig, Jo dreiundzwanzig. Frame, Alex.',
    units: 'Entfernungen',
    kilometres: 'Kilometer',
    miles: 'Meilen',
    language: 'Sprache',
    systemLanguage: 'Automatisch',
    community: 'Community',
    blockedPlayers: 'Blockierte Spieler',
    communityRules: 'Community-Regeln',
    dataAndHelp: 'Daten und Hilfe',
    export: 'Bilanz exportieren',
    exportHint: 'Matches und Breaks als Tabellen',
    exportEmpty: 'Noch nichts zu exportieren',
    support: 'Support kontaktieren',
    noMailApp: 'Keine Mail-App gefunden. Schreib an %{address}.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Bilanz bleibt in deinem Konto, bis du dich wieder anmeldest.',
    pendingMessage: {
      one: 'Eine Änderung ist noch nicht gesichert. Sie bleibt auf diesem Handy, bis du dich hier wieder anmeldest.',
      other:
        '%{count} Änderungen sind noch nicht gesichert. Sie bleiben auf diesem Handy, bis du dich hier wieder anmeldest.',
    },
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Profil, Matches, Breaks, Nachrichten und Einladungen werden endgültig gelöscht, auch auf diesem Handy. Deine eingetragenen Clubs bleiben, ohne deinen Namen.',
    failed: 'Dein Konto wurde nicht gelöscht. %{reason}',
  },
  storage: {
    writeFailure: 'Ungespeichert. Handy voll?',
    unreadable:
      'Einige gespeicherte Daten sind nicht lesbar. Sie bleiben unverändert.',
  },
  about: {
    title: 'Info und Datenschutz',
    version: 'Version %{version}',
    privacy: 'Deine Daten',
    record: {
      title: 'Deine Bilanz',
      text: 'Ohne Konto bleibt sie auf diesem Handy. Mit Konto wird sie auch gesichert und folgt dir auf jedes Handy.',
    },
    email: {
      title: 'Deine E-Mail-Adresse',
      text: 'Dient nur zum Senden der Anmeldecodes. Andere sehen sie nie.',
    },
    location: {
      title: 'Dein Standort',
      text: 'Dient der Suche nach Clubs und Spielern. Die Gegend im Profil wird auf 2 km genau gespeichert und nie gezeigt.',
    },
    control: {
      title: 'Deine Entscheidung',
      text: 'Keine Werbung, kein Tracking. In den Einstellungen kannst du jederzeit deine Bilanz exportieren oder dein Konto löschen.',
    },
    credits: 'Quellen und Lizenzen',
    sources: {
      venues: 'Clubs und Grenzen',
      maps: 'Karten',
      zipCodes: 'US-Postleitzahlen',
      postcodes: 'Andere Postleitzahlen',
      typeface: 'Schrift',
      icons: 'Symbole',
    },
    linkFailure: 'Die Seite ließ sich nicht öffnen.',
  },
};
