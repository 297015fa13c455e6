import { writeFileSync } from 'node:fs';

import { generatePinyin } from './generatePinyin';

writeFileSync('src/content/pinyin.json', `${JSON.stringify(generatePinyin(), null, 2)}\n`);
