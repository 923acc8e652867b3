export const venues = {
  add: 'Add venue',
  confirmedRecently: 'Confirmed recently',
  tableCount: {one: '1 table', other: '%{count} tables'},
  signedOut: {
    title: 'Find your next table',
    message:
      'Sign in to find snooker clubs in the UK, Canada, the USA and Germany.',
  },
  empty: {
    title: 'No venues here yet – add the first',
    widerRadius: 'Or try a wider radius.',
    otherArea: 'Or search another area.',
  },
  offline: {
    message: 'These venues are from your earlier searches.',
    pageMessage: "These are the club's saved details.",
    emptyMessage: 'Reconnect to search for venues.',
    uncachedTitle: 'No saved venues here',
    uncachedMessage: 'Areas you have searched before also work offline.',
  },
  location: {
    label: 'Postcode',
    placeholder: 'Postcode or ZIP code',
    search: 'Search',
    useGps: 'Use my location',
    gps: 'My location',
    map: 'Map area',
    promptTitle: 'Where do you play?',
    promptMessage:
      'Framecall uses your location to find clubs and players nearby. Other players never see it. A postcode works too.',
    alternative: 'Did you mean %{district} (%{country})?',
    useAlternative: 'Switch',
    openSettings: 'Settings',
    failures: {
      denied: 'Location is off for Framecall. Enter a postcode instead.',
      unavailable:
        "Your phone can't find its location. Enter a postcode instead.",
      timeout: 'Finding your location took too long. Enter a postcode instead.',
      unknownPostcode:
        "We don't know that postcode. Check it, or move the map to your area.",
    },
  },
  map: {
    label: 'Map',
    radius: 'Search radius',
    searchHere: 'Search this area',
    unavailable: "The map isn't available right now.",
  },
  picker: {
    title: 'Choose a venue',
    none: 'No venue',
    recent: 'Your venues',
    nearby: 'Find a venue',
    empty:
      'No venues here yet. Try a wider radius, or add yours in the Venues tab.',
    signedOut:
      "Sign in to choose a venue. You'll need to fill in this form again afterwards.",
  },
  page: {
    title: 'Club page',
    playedHere: 'Played here',
    playedHereOffer: "Let others know it's open",
    playedHereThanks: 'Thanks. Other players now see that this club is open.',
    call: 'Call %{phone}',
    directions: 'Directions',
    setHome: 'Set as home venue',
    clearHome: 'Remove as home venue',
    homeVenue: 'Your home venue',
    homeSet: 'This is now your home venue.',
    homeCleared: 'This is no longer your home venue.',
    callFailure: "The call couldn't be started. The number is %{phone}.",
    sectionsFailure: "Invites, players and breaks didn't load",
    removedTitle: 'This venue is no longer listed',
    missing: {
      both: 'Add the table count or phone',
      tables: 'Add the table count',
      phone: 'Add the phone number',
      hint: 'Know this club? Help other players.',
      title: 'Add missing details',
      thanks: 'Thanks for filling that in.',
    },
  },
  breakBoard: {
    title: 'Break board',
    period: 'Last 12 months',
    emptyTitle: 'The board is still open',
    emptyMessage:
      'Make this your home venue and score a match here to put your best break up.',
    entry: 'Number %{rank}: %{name}, break of %{points}, %{date}',
  },
  form: {
    editTitle: 'Edit venue',
    name: 'Name',
    namePlaceholder: 'As it says above the door',
    address: 'Address (optional)',
    addressPlaceholder: 'Street and town',
    country: 'Country',
    pin: 'Pin on the map',
    pinHints: {
      unset: 'Set the pin: tap the map, enter a postcode or use your location.',
      exact: 'Pin set. To move it, drag it or tap the map.',
      approximate:
        'A postcode gives only the rough area. Move the pin onto the club, or use your location there.',
    },
    pinHintsWithoutMap: {
      unset: 'Set the pin: enter a postcode or use your location.',
      exact: 'Pin set.',
      approximate:
        'A postcode gives only the rough area. For the exact spot, use your location at the club.',
    },
    tables: 'Snooker tables (optional)',
    tablesPlaceholder: 'How many?',
    phone: 'Phone (optional)',
    phonePlaceholder: 'For booking a table',
    save: 'Save venue',
    saved: 'Venue saved.',
    offline: 'Reconnect to save this venue.',
    errors: {
      required: "Enter the venue's name.",
      tooLong: 'Use %{count} characters or fewer.',
      invalidTableCount: 'Enter a whole number from 1 to %{count}.',
      invalidPhone: 'Enter a phone number such as 0114 496 0123.',
      pinMissing: 'The pin on the map is still missing.',
    },
  },
  duplicate: {
    title: 'Is this the same venue?',
    message:
      'A venue with a similar name is already listed within 100 m of your pin.',
    open: "That's it",
    add: 'Add anyway',
    save: 'Save anyway',
  },
};
