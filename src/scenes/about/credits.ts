/** Licence notices keep their original wording in every language. */
export const CREDITS = [
  {
    source: 'venues',
    notice: '© OpenStreetMap contributors · ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    source: 'maps',
    notice: '© Mapbox · © OpenStreetMap',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    source: 'zipCodes',
    notice: 'GeoNames · CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    source: 'postcodes',
    notice:
      'This product includes GeoLite2 data created by MaxMind, available from https://www.maxmind.com · CC BY-SA 4.0',
    url: 'https://www.maxmind.com',
  },
  {
    source: 'typeface',
    notice: 'Nunito · SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/nunito',
  },
  {
    source: 'icons',
    notice: 'Material Design Icons · Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi',
  },
] as const;
