import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildBorders, buildCanadaOutline} from './borders.js';
import {buildPostcodeTables} from './postcodes.js';
import {SCRIPT_DIRECTORY} from './sources.js';

const {values: options} = parseArgs({
  options: {
    'geonames-directory': {type: 'string'},
    'output-directory': {
      type: 'string',
      default: path.join(SCRIPT_DIRECTORY, '../..'),
    },
  },
});

function writeOutput(relativePath, content) {
  const filePath = path.join(options['output-directory'], relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, `${content}\n`);
  console.log(`Wrote ${filePath}`);
}

for (const {country, rows} of buildPostcodeTables(
  options['geonames-directory'],
)) {
  writeOutput(
    `src/assets/postcodes/${country.toLowerCase()}.json`,
    // One row per line keeps the diff of a regenerated table readable.
    JSON.stringify(rows, null, 1),
  );
}

const borders = buildBorders();
writeOutput('server/internal/border/borders.geojson', JSON.stringify(borders));
writeOutput(
  'src/assets/borders/canada.json',
  JSON.stringify(buildCanadaOutline(borders)),
);
