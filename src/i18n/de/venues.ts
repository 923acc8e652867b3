import type {venues as english} from '../en/venues';

export const venues: typeof english = {
  add: 'Club eintragen',
  confirmedRecently: 'Kürzlich bestätigt',
  tableCount: {one: '1 Tisch', other: '%{count} Tische'},
  signedOut: {
    title: 'Finde deinen nächsten Tisch',
    message:
      'Melde dich an und finde Snooker-Clubs in Deutschland, Großbritannien, Kanada und den USA.',
  },
  empty: {
    title: 'Noch keine Clubs hier – trag den ersten ein',
    widerRadius: 'Oder vergrößere den Umkreis.',
    otherArea: 'Oder suche in einer anderen Gegend.',
  },
  offline: {
    message: 'Diese Clubs stammen aus früheren Suchen.',
    pageMessage: 'Das sind die gespeicherten Angaben zum Club.',
    emptyMessage: 'Für die Clubsuche brauchst du eine Verbindung.',
    uncachedTitle: 'Keine gespeicherten Clubs in der Gegend',
    uncachedMessage: 'Offline siehst du nur Clubs aus früheren Suchen.',
  },
  location: {
    label: 'Postleitzahl',
    placeholder: 'Postleitzahl',
    search: 'Suchen',
    useGps: 'Meinen Standort verwenden',
    gps: 'Mein Standort',
    map: 'Kartenausschnitt',
    promptTitle: 'Wo spielst du?',
    promptMessage:
      'Mit deinem Standort findet Framecall Clubs und Spieler in der Nähe. Andere sehen ihn nie. Eine Postleitzahl geht auch.',
    alternative: 'Meinst du %{district} (%{country})?',
    useAlternative: 'Wechseln',
    openSettings: 'Erlauben',
    failures: {
      denied:
        'Framecall darf deinen Standort nicht nutzen. Gib stattdessen eine Postleitzahl ein.',
      unavailable:
        'Dein Handy findet seinen Standort nicht. Gib stattdessen eine Postleitzahl ein.',
      timeout:
        'Die Ortung hat zu lange gedauert. Gib stattdessen eine Postleitzahl ein.',
      unknownPostcode:
        'Diese Postleitzahl kennen wir nicht. Prüfe sie oder schiebe die Karte in deine Gegend.',
    },
  },
  map: {
    label: 'Karte',
    radius: 'Umkreis',
    searchHere: 'Hier suchen',
    unavailable: 'Die Karte ist gerade nicht verfügbar.',
  },
  picker: {
    title: 'Club wählen',
    none: 'Kein Club',
    recent: 'Deine Clubs',
    nearby: 'Club suchen',
    empty:
      'Hier gibt es noch keine Clubs. Wähle einen größeren Umkreis oder trag deinen unter „Clubs“ ein.',
    signedOut:
      'Melde dich an, um einen Club zu wählen. Dieses Formular musst du danach neu ausfüllen.',
  },
  page: {
    title: 'Clubseite',
    playedHere: 'Hier gespielt',
    playedHereOffer: 'Bestätige den Club für andere',
    playedHereThanks:
      'Danke. Andere sehen jetzt, dass es diesen Club noch gibt.',
    call: '%{phone} anrufen',
    directions: 'Route',
    setHome: 'Als Heimclub festlegen',
    clearHome: 'Als Heimclub entfernen',
    homeVenue: 'Dein Heimclub',
    homeSet: 'Das ist jetzt dein Heimclub.',
    homeCleared: 'Das ist nicht mehr dein Heimclub.',
    callFailure: 'Der Anruf ließ sich nicht starten. Die Nummer ist %{phone}.',
    sectionsFailure: 'Einladungen, Spieler und Breaks nicht geladen',
    removedTitle: 'Dieser Club ist nicht mehr eingetragen',
    missing: {
      both: 'Tische oder Telefon ergänzen',
      tables: 'Anzahl der Tische ergänzen',
      phone: 'Telefonnummer ergänzen',
      hint: 'Du kennst den Club? Hilf anderen.',
      title: 'Angaben ergänzen',
      thanks: 'Danke fürs Ergänzen.',
    },
  },
  breakBoard: {
    title: 'Break-Tafel',
    period: 'Letzte 12 Monate',
    emptyTitle: 'Die Tafel ist noch leer',
    emptyMessage:
      'Wähle den Club als Heimclub und zähle dort ein Match, dann steht dein bestes Break auf der Tafel.',
    entry: 'Platz %{rank}: %{name}, Break von %{points}, %{date}',
  },
  form: {
    editTitle: 'Club bearbeiten',
    name: 'Name',
    namePlaceholder: 'Wie er an der Tür steht',
    address: 'Adresse (optional)',
    addressPlaceholder: 'Straße und Ort',
    country: 'Land',
    pin: 'Markierung auf der Karte',
    pinHints: {
      unset: 'Markiere den Club: per Karte, Postleitzahl oder Standort.',
      exact: 'Markiert. Zum Ändern ziehen oder auf die Karte tippen.',
      approximate:
        'Die Postleitzahl gibt nur die Gegend an. Schiebe die Markierung auf den Club oder nutze dort deinen Standort.',
    },
    pinHintsWithoutMap: {
      unset: 'Markiere den Club: per Postleitzahl oder Standort.',
      exact: 'Der Club ist markiert.',
      approximate:
        'Die Postleitzahl gibt nur die Gegend an. Genauer wird es, wenn du im Club deinen Standort nutzt.',
    },
    tables: 'Snookertische (optional)',
    tablesPlaceholder: 'Wie viele?',
    phone: 'Telefon (optional)',
    phonePlaceholder: 'Zum Reservieren',
    save: 'Club speichern',
    saved: 'Club gespeichert.',
    offline: 'Zum Speichern brauchst du eine Verbindung.',
    errors: {
      required: 'Gib den Namen des Clubs ein.',
      tooLong: 'Verwende höchstens %{count} Zeichen.',
      invalidTableCount: 'Gib eine ganze Zahl von 1 bis %{count} ein.',
      invalidPhone: 'Gib eine Telefonnummer wie 030 23125 123 ein.',
      pinMissing: 'Die Markierung auf der Karte fehlt noch.',
    },
  },
  duplicate: {
    title: 'Ist das derselbe Club?',
    message:
      'Im Umkreis von 100 m ist schon ein Club mit ähnlichem Namen eingetragen.',
    open: 'Das ist er',
    add: 'Trotzdem eintragen',
    save: 'Trotzdem speichern',
  },
};
