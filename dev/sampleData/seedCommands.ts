import { AUTHORITIES } from '../../src/domain/kosher/product';

/** Arguments of the `python -m shamash` commands that load sample data. Each is repeatable. */
export const SEED_COMMANDS: string[][] = [
  ...AUTHORITIES.map(authority => [
    'import-kosher-list',
    `../dev/sampleData/kosher/${authority}.csv`,
    `--authority=${authority}`,
    '--yes',
  ]),
  ['build-kosher-dataset'],
];
