export const venues = {
  add: 'Add venue',
  confirmedRecently: 'Confirmed recently',
  tableCount: {one: '1 table', other: '%{count} tables'},
  showMore: 'Show more',
  signedOut: {
    title: 'Find your next table',
    message:
      'Sign in to find snooker clubs in the UK, Canada, the USA and Germany.',
  },
  empty: {
    title: 'No venues here yet – add the first',
    message: 'Or try a wider radius.',
  },
  offline: {
    message: 'These are the venues you looked at before.',
    pageMessage: "These are the club's saved details.",
    emptyMessage:
      'No venues around here are saved on this phone. They load once you are back online.',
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
    signedOut: 'Sign in to choose a venue. This form starts afresh afterwards.',
  },
  page: {
    title: 'Club page',
    playedHere: 'Played here',
    playedHereThanks: 'Thanks. Other players now see that this club is open.',
    call: 'Call %{phone}',
    directions: 'Directions',
    setHome: 'Set as home venue',
    clearHome: 'Remove as home venue',
    homeVenue: 'Your home venue',
    homeSet: 'This is now your home venue.',
    homeCleared: 'This is no longer your home venue.',
    linkFailure: 'No app on this phone can open that.',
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
    pinHint: 'Tap the map where the venue is.',
    pinSetHint: 'Pin set. Drag it or tap the map to adjust it.',
    tables: 'Snooker tables (optional)',
    phone: 'Phone (optional)',
    save: 'Save venue',
    saved: 'Venue saved.',
    errors: {
      name: "Enter the venue's name, in up to %{count} characters.",
      address: 'Keep the address to %{count} characters.',
      position:
        'Set the pin: tap the map, enter a postcode or use your location.',
      tables: 'Enter a whole number from 1 to %{count}.',
      phone: 'Enter a phone number such as 0114 496 0123.',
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
